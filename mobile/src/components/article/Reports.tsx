import type { Article } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Loading';
import { InlineRetry } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Tag } from '@/components/ui/Titles';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenArticle } from '@/hooks/article';
import { useEventReports } from '@/hooks/events';
import { useSource } from '@/hooks/sources';
import { useClockTime } from '@/hooks/time';
import { Byline } from './Byline';

const ROW = 'border-t border-line px-4 py-3';
const SUMMARY_LINES = 3;

interface ReportsProps {
  /** Any report of the event. */
  article: Article;
  /** For a list under that report's own card. */
  omitsArticle?: boolean;
}

/** Every shown portal's report of an event, newest first. */
export function Reports({ article, omitsArticle = false }: ReportsProps) {
  const { t } = useTranslation('news');
  const { reports, awaited, hasFailed, retry } = useEventReports(article);
  // If the first to report is hidden, no other portal takes the credit.
  const first = reports.filter((it) => it.sourceId === it.eventSourceIds[0]).at(-1);

  return (
    <View testID="reports">
      {reports
        .filter(({ id }) => !omitsArticle || id !== article.id)
        .map((report) => (
          <Report key={report.id} article={report} isFirst={report === first} />
        ))}
      {awaited.length > 0 && !hasFailed && (
        <Skeleton>
          {awaited.map(({ id }) => (
            <View key={id} className={ROW}>
              <View className="my-1 h-4 w-2/5 rounded-full bg-line" />
              <View className="mt-2 h-4 w-11/12 rounded-full bg-line" />
              <View className="mt-2 h-4 w-3/5 rounded-full bg-line" />
              <View className="my-3 h-3 w-4/5 rounded-full bg-line" />
            </View>
          ))}
        </Skeleton>
      )}
      {awaited.length > 0 && hasFailed && (
        <View className={ROW}>
          <InlineRetry message={t('reports.unavailable')} onRetry={retry} />
        </View>
      )}
    </View>
  );
}

function Report({ article, isFirst }: { article: Article; isFirst: boolean }) {
  const { title, summary } = article;
  const { t } = useTranslation('news');
  const source = useSource(article.sourceId);
  const time = useClockTime(article.publishedAt);
  const open = useOpenArticle(article);
  if (!source) return null;

  const spoken = [title, source.name, source.city, time, isFirst && t('reports.first'), summary];
  return (
    <Touchable
      testID="report"
      spokenAs={spoken.filter(Boolean).join(', ')}
      className={ROW}
      onPress={open}
    >
      <Byline source={source} time={time} showsCity>
        {isFirst && <Tag label={t('reports.first')} />}
      </Byline>
      <Text testID="report-title" variant="headline" className="pb-0.5 pt-1">
        {title}
      </Text>
      <ReportSummary text={summary} />
    </Touchable>
  );
}

export function ReportSummary({ text }: { text: string }) {
  if (text === '') return null;
  return (
    <Text variant="detail" tone="muted" numberOfLines={SUMMARY_LINES}>
      {text}
    </Text>
  );
}
