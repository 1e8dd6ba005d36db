import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';

interface FieldRowsProps {
  legend: string;
  hint: string;
  addLabel: string;
  isFull: boolean;
  onAdd: () => void;
  children: ReactNode;
}

/** Frames rows of fields, with the button that adds one. */
export function FieldRows({ legend, hint, addLabel, isFull, onAdd, children }: FieldRowsProps) {
  return (
    <fieldset className="min-w-0 space-y-3 rounded-lg border px-4 pb-2">
      <legend className="px-1 font-bold">{legend}</legend>
      <p className="text-xs text-muted">{hint}</p>
      {children}
      <Button variant="plain" icon={Plus} disabled={isFull} onClick={onAdd} className="-ml-2">
        {addLabel}
      </Button>
    </fieldset>
  );
}
