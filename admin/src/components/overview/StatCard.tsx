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
    <Link to={to} className="rounded-xl border bg-card p-5 shadow-sm hover:border-accent">
      <div className="flex items-center gap-3">
        <IconTile {...tile} />
        <div className="min-w-0">
          <p className="text-muted">{label}</p>
          <p className="text-xl font-bold *:whitespace-normal">{figure}</p>
        </div>
      </div>
      <p className="mt-3 text-xs text-muted">{detail}</p>
    </Link>
  );
}
