import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from './Badge';
import type { Tone } from './tone';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or a failed state, shown in place of the content. */
export function Notice({ icon, tone = 'accent', title, hint, children }: NoticeProps) {
  return (
    <div role="status" className="flex flex-col items-center px-6 py-10 text-center">
      <IconTile icon={icon} tone={tone} />
      <p className="mt-4 max-w-full break-words text-base font-bold">{title}</p>
      {hint && <p className="mt-1 max-w-sm text-muted">{hint}</p>}
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}
