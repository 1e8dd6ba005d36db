import type { Article } from '@vrelo/core';
import { clsx } from 'clsx';
import { createContext, memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ArticleFrame } from '@/components/article/ArticleFrame';
import { Reports, ReportSummary } from '@/components/article/Reports';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenArticle } from '@/hooks/article';
import { useIsRead, useOtherSources } from '@/hooks/events';
import { useSource } from '@/hooks/sources';
import { useColumnWidth } from '@/hooks/theme';
import { useClockTime } from '@/hooks/time';
import { formatTimeOfDay } from '@/i18n/dates';
import { GUTTER } from '@/theme/tokens';

const RAIL_WIDTH = 24;

/** By event id. Rows are recycled, so they keep none of it themselves. */
export interface Timeline {
  /** Over the first event of each group. */
  headings: ReadonlyMap<string, ReactNode>;
  newIds: ReadonlySet<string>;
  unfoldedIds: readonly string[];
  toggle: (eventId: string) => void;
}

export const TimelineContext = createContext<Timeline | null>(null);

interface TimelineEventProps {
  /** The event's newest report. */
  article: Article;
}

/** A tap unfolds the other portals' reports in place. With none left to unfold, it opens the article. */
export const TimelineEvent = memo(function TimelineEvent({ article }: TimelineEventProps) {
  const { eventId } = article;
  const timeline = use(TimelineContext);
  const source = useSource(article.sourceId);
  const others = useOtherSources(article);
  const isRead = useIsRead(article);
  const open = useOpenArticle(article);
  const timeWithDay = useClockTime(article.publishedAt);
  const width = useColumnWidth() - 2 * GUTTER - RAIL_WIDTH;
  if (!source || !timeline) return null;

  const isNew = timeline.newIds.has(eventId);
  const isUnfolded = timeline.unfoldedIds.includes(eventId);
  // New events have no day above them.
  const time = isNew ? timeWithDay : formatTimeOfDay(article.publishedAt);
  const hasOthers = others.length > 0;
  const toggle = () => timeline.toggle(eventId);
  return (
    <>
      {timeline.headings.get(eventId)}
      <View className="flex-row px-4">
        <TimelineRail tone={isNew ? 'accent' : 'track'} />
        <View className="flex-1 pb-2">
          <ArticleFrame
            {...{ article, source, others, time, width, isRead, isUnfolded }}
            mayGrow={isUnfolded}
            onPress={hasOthers && !isUnfolded ? toggle : open}
            onPressOthers={toggle}
          >
            <View className="gap-0.5 px-3.5 pt-2.5">
              <Text testID="article-title" variant="headline" tone={isRead ? 'muted' : 'ink'}>
                {article.title}
              </Text>
              {isUnfolded && <ReportSummary text={article.summary} />}
            </View>
          </ArticleFrame>
          {isUnfolded && hasOthers && (
            <Card className="mt-0.5">
              {/* The card's own edge replaces the first report's line. */}
              <View className="-mt-px">
                <Reports article={article} omitsArticle />
              </View>
            </Card>
          )}
        </View>
      </View>
    </>
  );
});

export function TimelineEventSkeleton() {
  return (
    <View className="flex-row px-4">
      <TimelineRail tone="line" />
      <Card className="mb-2 flex-1 gap-2.5 p-3.5">
        <View className="h-4 w-11/12 rounded-full bg-line" />
        <View className="h-4 w-3/5 rounded-full bg-line" />
        <View className="h-3.5 w-2/5 rounded-full bg-line" />
      </Card>
    </View>
  );
}

/** One row's stretch of the line, with its dot. */
function TimelineRail({ tone }: { tone: 'accent' | 'track' | 'line' }) {
  return (
    <View aria-hidden style={{ width: RAIL_WIDTH }}>
      <View className="absolute inset-y-0 left-[5px] w-0.5 bg-line" />
      <View className={clsx('mt-4 size-3 rounded-full', `bg-${tone}`)} />
    </View>
  );
}
