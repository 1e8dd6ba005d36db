import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

interface CheckboxProps extends ComponentProps<'input'> {
  label: string;
  isLabelHidden?: boolean;
}

export function Checkbox({ label, isLabelHidden, ...input }: CheckboxProps) {
  return (
    <label
      className={clsx(
        'relative flex min-h-11 cursor-pointer items-center gap-3',
        isLabelHidden && '-mx-3 w-11 justify-center',
      )}
    >
      <input
        {...input}
        type="checkbox"
        className="size-[1.125rem] shrink-0 cursor-pointer accent-accent"
      />
      <span className={isLabelHidden ? 'sr-only' : 'font-semibold'}>{label}</span>
    </label>
  );
}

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
