import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Field, type Labelling } from './Field';

interface TextFieldProps extends Labelling, ComponentProps<'input'> {
  icon?: LucideIcon;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon: Icon,
  ...input
}: TextFieldProps) {
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      {(control) => (
        <div className="relative">
          {Icon && (
            <Icon className="pointer-events-none absolute left-3 top-3.5 size-4 text-muted" />
          )}
          <input {...input} {...control} className={clsx('control', Icon && 'pl-9')} />
        </div>
      )}
    </Field>
  );
}
