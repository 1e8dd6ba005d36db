import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { tinted, type Tone } from './tone';

interface BadgeProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'muted', icon: Icon, children }: BadgeProps) {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-0.5 text-xs font-semibold',
        tinted(tone),
      )}
    >
      {Icon && <Icon className="size-3" />}
      {children}
    </span>
  );
}

export interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
}

export function IconTile({ icon: Icon, tone }: IconTileProps) {
  return (
    <span className={clsx('grid size-12 shrink-0 place-items-center rounded-xl', tinted(tone))}>
      <Icon className="size-6" />
    </span>
  );
}
