import { clsx } from 'clsx';
import { ChevronDown, CircleAlert, type LucideIcon } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';

interface Labelling {
  label: string;
  /** Keeps the label for screen readers only, where the control explains itself. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface FieldProps extends Labelling {
  children: (control: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ReactNode;
}

/** Ties a control to its label, and to its error or else its hint. */
export function Field({ label, isLabelHidden, hint, error, className, children }: FieldProps) {
  const id = useId();
  const noteId = useId();
  return (
    <div className={clsx('relative min-w-0', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'mb-1.5 block font-semibold'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': noteId })}
      <div id={noteId}>
        {error ? (
          <p role="alert" className="mt-1.5 flex gap-1.5 text-bad">
            <CircleAlert className="mt-0.5 size-4 shrink-0" />
            {error}
          </p>
        ) : (
          hint && <p className="mt-1.5 text-xs text-muted">{hint}</p>
        )}
      </div>
    </div>
  );
}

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
