import { mdiLoading } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';

const TONES = {
  primary: 'border-brand bg-brand text-ink hover:border-brand-deep hover:bg-brand-deep',
  plain: 'border-ink bg-white text-ink hover:bg-tile',
  quiet: 'border-line bg-white text-ink hover:bg-tile',
  danger: 'border-danger bg-white text-danger hover:bg-danger-tint',
  destroy: 'border-danger bg-danger text-white hover:brightness-90',
};

export interface ButtonLook {
  label: string;
  tone?: keyof typeof TONES;
  icon?: string;
  /** Shows the icon alone. The label becomes its name and tooltip. */
  round?: boolean;
  tooltip?: string;
}

function dressed({ label, tone = 'plain', icon, round, tooltip }: ButtonLook, busy = false): object {
  const path = busy ? mdiLoading : icon;
  return {
    className: `inline-flex h-10 shrink-0 items-center justify-center gap-1.5 whitespace-nowrap rounded-full border text-[14px] font-semibold transition-colors active:scale-[0.98] aria-disabled:cursor-default aria-disabled:opacity-50 ${round ? 'w-10' : 'px-4'} ${TONES[tone]}`,
    title: tooltip,
    ...(round && { 'aria-label': label, title: label }),
    children: (
      <>
        {path && <Icon path={path} size={round ? 22 : 18} className={busy ? 'animate-spin' : ''} />}
        {!round && label}
      </>
    ),
  };
}

interface ButtonProps extends ButtonLook {
  /** With neither of these two it is disabled, though it keeps the keyboard's focus. */
  onClick?: () => void;
  submits?: boolean;
  busy?: boolean;
}

export function Button({ onClick, submits, busy, ...look }: ButtonProps): ReactNode {
  const idle = busy || (!onClick && !submits);
  return (
    <button
      {...dressed(look, busy)}
      type={submits ? 'submit' : 'button'}
      aria-disabled={idle || undefined}
      onClick={(event) => (idle ? event.preventDefault() : onClick?.())}
    />
  );
}

export function LinkButton({ to, ...look }: ButtonLook & { to: string }): ReactNode {
  return <Link to={to} {...dressed(look)} />;
}
