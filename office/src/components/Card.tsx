import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

export const CARD = 'rounded-card border bg-white shadow-card';

interface Titled {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  aside,
  children,
  className = '',
}: Titled & { className?: string }): ReactNode {
  return (
    <section aria-label={title} className={`flex flex-col gap-3 ${className}`}>
      <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <h2 className="text-heading font-semibold">{title}</h2>
        {aside && <div className="flex flex-wrap items-center gap-2">{aside}</div>}
      </div>
      {children}
    </section>
  );
}

export function Card(props: Titled): ReactNode {
  return <Section {...props} className={`${CARD} p-[18px]`} />;
}

/** A main column and a narrower one beside it. */
export function Columns({ side, children }: { side: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="grid md:grid-cols-[1fr_clamp(300px,34%,420px)] items-start gap-[18px] *:flex *:flex-col *:gap-[18px]">
      <div>{children}</div>
      <div>{side}</div>
    </div>
  );
}

/** Something on a record's page that staff should deal with or know first. */
export function Notice({
  title,
  aside,
  children,
  icon = mdiAlertCircleOutline,
  calm,
}: Titled & { icon?: string; calm?: boolean }): ReactNode {
  return (
    <div
      className={`flex items-center gap-3 rounded-card border px-[18px] py-3.5 ${calm ? 'border-brand bg-brand-tint' : 'border-danger'}`}
    >
      <Icon path={icon} size={28} className={calm ? '' : 'text-danger'} />
      <div className="flex-1">
        <p className="font-semibold">{title}</p>
        <p className="text-label text-muted">{children}</p>
      </div>
      {aside}
    </div>
  );
}
