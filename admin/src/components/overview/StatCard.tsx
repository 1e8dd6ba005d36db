import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { IconTile, type IconTileProps } from '../ui/IconTile';

interface StatCardProps extends IconTileProps {
  to: string;
  label: string;
  figure: ReactNode;
  detail: string;
}

export function StatCard({ to, label, figure, detail, ...tile }: StatCardProps) {
  return (
    <Link
      to={to}
      className="row-span-3 grid grid-rows-subgrid gap-0 rounded-xl border bg-card p-4 shadow-sm hover:border-accent sm:p-5"
    >
      <div className="flex gap-3 sm:items-center">
        <div className="max-sm:hidden">
          <IconTile {...tile} />
        </div>
        <p className="font-medium text-muted">{label}</p>
      </div>
      <p className="mt-3 text-xl font-bold *:whitespace-normal sm:text-2xl">{figure}</p>
      <p className="mt-1 text-xs text-muted">{detail}</p>
    </Link>
  );
}
