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
  tooltip?: string;
}

const SHAPE =
  'inline-flex h-10 shrink-0 items-center justify-center gap-1.5 whitespace-nowrap rounded-full border text-[14px] font-semibold transition-colors active:scale-[0.98] aria-disabled:cursor-default aria-disabled:opacity-50';

function dressed({ label, tone = 'plain', icon, tooltip }: ButtonLook, busy = false): object {
  const path = busy ? mdiLoading : icon;
  return {
    className: `${SHAPE} px-4 ${TONES[tone]}`,
    title: tooltip,
    children: (
      <>
        {path && <Icon path={path} size={18} className={busy ? 'animate-spin' : ''} />}
        {label}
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

/** The label is its name and tooltip. */
export function IconButton({
  icon,
  label,
  onClick,
}: Pick<ButtonProps, 'label' | 'onClick'> & { icon: string }): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      aria-disabled={!onClick || undefined}
      onClick={() => onClick?.()}
      className={`${SHAPE} w-10 ${TONES.quiet}`}
    >
      <Icon path={icon} size={22} />
    </button>
  );
}

export function LinkButton({ to, ...look }: ButtonLook & { to: string }): ReactNode {
  return <Link to={to} {...dressed(look)} />;
}
