import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { tinted, type Tone } from './tone';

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
