import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { tinted, type Tone } from './tone';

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
