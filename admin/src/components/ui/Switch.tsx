import { clsx } from 'clsx';

interface SwitchProps {
  label: string;
  isOn: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isBusy, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-disabled={isBusy}
      onClick={isBusy ? undefined : () => onChange(!isOn)}
      className="flex size-11 shrink-0 items-center rounded-lg aria-disabled:opacity-60"
    >
      <span
        className={clsx(
          'flex w-11 rounded-full p-0.5 transition-colors',
          isOn ? 'bg-accent' : 'bg-edge',
        )}
      >
        <span
          className={clsx(
            'size-5 rounded-full bg-paper shadow motion-safe:transition-transform',
            isOn && 'translate-x-5',
          )}
        />
      </span>
    </button>
  );
}
