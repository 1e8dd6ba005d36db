import { clsx } from 'clsx';
import { CircleAlert } from 'lucide-react';
import { useId, type ReactNode } from 'react';

export interface Labelling {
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
