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
