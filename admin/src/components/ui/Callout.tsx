import { clsx } from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { tinted } from './tone';

const ICONS = { accent: Info, good: CircleCheck, caution: TriangleAlert, bad: CircleAlert };

interface CalloutProps {
  tone: keyof typeof ICONS;
  children: ReactNode;
}

export function Callout({ tone, children }: CalloutProps) {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-lg px-4 py-3', tinted(tone))}
    >
      <Icon className="size-5 shrink-0" />
      <div className="min-w-0 break-words">{children}</div>
    </div>
  );
}
