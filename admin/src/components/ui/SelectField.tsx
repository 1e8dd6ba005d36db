import { ChevronDown } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Field, type Labelling } from './Field';

interface SelectFieldProps extends Labelling, ComponentProps<'select'> {}

export function SelectField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ...select
}: SelectFieldProps) {
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      {(control) => (
        <div className="relative">
          <select {...select} {...control} className="control appearance-none truncate pr-9" />
          <ChevronDown className="pointer-events-none absolute right-3 top-3.5 size-4 text-muted" />
        </div>
      )}
    </Field>
  );
}
