import { CATEGORIES, type Category } from '@vrelo/core';
import { ChartBar } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

const CategoryBars = lazy(async () => ({ default: (await import('./CategoryBars')).CategoryBars }));

interface CategoryChartProps {
  counts: Record<Category, number>;
}

export function CategoryChart({ counts }: CategoryChartProps) {
  const { t } = useTranslation(['overview', 'common']);
  const bars = CATEGORIES.map((category) => ({
    category,
    name: t(`common:category.${category}`),
    count: counts[category],
  }));
  return (
    <Card title={t('chart.title')}>
      {bars.some(({ count }) => count > 0) ? (
        <div className="relative">
          <div aria-hidden className="h-72">
            <Suspense>
              <CategoryBars bars={bars} />
            </Suspense>
          </div>
          <ul aria-label={t('chart.title')} className="sr-only">
            {bars.map(({ name, count }) => (
              <li key={name}>
                {name}: {t('common:articleCount', { count })}
              </li>
            ))}
          </ul>
        </div>
      ) : (
        <Notice icon={ChartBar} title={t('chart.none')} hint={t('chart.noneHint')} />
      )}
    </Card>
  );
}
