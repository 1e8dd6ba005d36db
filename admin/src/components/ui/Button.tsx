import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, PropsWithChildren } from 'react';
import { tinted, type Tone } from './tone';

const VARIANTS = {
  primary: 'bg-accent text-on-accent hover:bg-accent/90',
  secondary: 'border border-edge/50 bg-card text-ink shadow-sm hover:bg-subtle',
  danger: 'bg-danger text-on-danger hover:brightness-90',
  plain: 'text-accent hover:bg-accent-tint',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
}

/** Busy or disabled, it ignores presses but keeps the keyboard's focus. */
export function Button({
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled = false,
  className,
  onClick,
  children,
  ...button
}: ButtonProps) {
  const isOff = disabled || isBusy;
  return (
    <button
      type="button"
      {...button}
      aria-disabled={isOff}
      onClick={isOff ? (event) => event.preventDefault() : onClick}
      className={clsx(
        'inline-flex min-h-11 shrink-0 select-none items-center justify-center gap-2 rounded-lg px-4 font-semibold',
        isOff ? 'cursor-default opacity-60' : 'active:scale-[0.98]',
        VARIANTS[variant],
        className,
      )}
    >
      {isBusy ? (
        <LoaderCircle className="size-4 motion-safe:animate-spin" />
      ) : (
        Icon && <Icon className="size-4" />
      )}
      {children}
    </button>
  );
}

export function ButtonRow({ children }: PropsWithChildren) {
  return <div className="flex flex-wrap justify-end gap-3 max-sm:*:grow">{children}</div>;
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
  /** Makes it a toggle, filled with `tone` while it is on. */
  isOn?: boolean;
  tone?: Tone;
  isBusy?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onClick,
  isOn,
  tone = 'accent',
  isBusy,
}: IconButtonProps) {
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      aria-pressed={isOn}
      aria-disabled={isBusy}
      onClick={isBusy ? undefined : onClick}
      className={clsx(
        'inline-grid size-11 shrink-0 place-items-center rounded-lg active:scale-95',
        isOn ? tinted(tone) : 'text-muted hover:bg-subtle hover:text-ink',
      )}
    >
      {isBusy ? (
        <LoaderCircle size={18} className="motion-safe:animate-spin" />
      ) : (
        <Icon size={18} fill={isOn ? 'currentColor' : 'none'} />
      )}
    </button>
  );
}
