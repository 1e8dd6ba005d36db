import { useTranslation } from 'react-i18next';

interface SkeletonProps {
  rows: number;
}

export function Skeleton({ rows }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('loading')}
      className="divide-y motion-safe:animate-pulse"
    >
      {Array.from({ length: rows }, (_, row) => (
        <div key={row} className="flex items-center gap-4 px-6 py-4">
          <div className="size-10 rounded-lg bg-line" />
          <div className="flex-1 space-y-2">
            <div className="h-3.5 w-2/3 rounded bg-line" />
            <div className="h-3 w-1/4 rounded bg-line" />
          </div>
        </div>
      ))}
    </div>
  );
}
