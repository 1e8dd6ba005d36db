import { useIsFocused } from '@react-navigation/native';
import type { Article } from '@vrelo/core';
import { createContext, use, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SourceLogos } from '@/components/source/SourceLogo';
import { TopicLink } from '@/components/topic/TopicTile';
import { CARD_SURFACE } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStoredReports } from '@/hooks/events';
import { useShownSources } from '@/hooks/sources';
import { useListedSourceIds } from '@/hooks/topic';
import { Reports } from './Reports';

const ShowReportsContext = createContext<(article: Article) => void>(() => undefined);

/** Gives the function that opens the sheet of an article's event. */
export const useShowReports = () => use(ShowReportsContext);

/** One for each screen, since a sheet inside a list's row would go when the row is recycled. */
export function ReportsSheetHost({ children }: PropsWithChildren) {
  const [article, setArticle] = useState<Article>();
  return (
    <ShowReportsContext value={setArticle}>
      {children}
      {article && <ReportsSheet article={article} onClose={() => setArticle(undefined)} />}
    </ShowReportsContext>
  );
}

function ReportsSheet({ article, onClose }: { article: Article; onClose: () => void }) {
  const { t } = useTranslation('news');
  return (
    <Sheet isOpen={useIsFocused()} returnsWithScreen title={t('reports.title')} onClose={onClose}>
      <Reports article={article} />
      {article.topicId !== null && (
        <View className="px-4 pt-1">
          <TopicLink topicId={article.topicId} />
        </View>
      )}
    </Sheet>
  );
}

/** Article's button for the sheet. */
export function ReportsLink({ article }: { article: Article }) {
  const { t } = useTranslation('news');
  const reports = useStoredReports(article);
  // An early report does not know the later ones.
  const storedIds = [article, ...reports].flatMap((it) => it.eventSourceIds);
  const eventSourceIds = [...new Set([...useListedSourceIds(article), ...storedIds])];
  const sources = useShownSources(eventSourceIds);
  const showReports = useShowReports();
  if (sources.length < 2 && reports.length < 2) return null;

  return (
    <Touchable className={CARD_SURFACE} onPress={() => showReports({ ...article, eventSourceIds })}>
      <View className="flex-row items-center gap-2 px-4 py-3">
        <View className="flex-1 gap-1.5">
          <Text variant="headline">{t('reports.title')}</Text>
          <View className="flex-row flex-wrap items-center gap-1">
            <SourceLogos sources={sources} size={20} limit={6} />
            <Text variant="caption" tone="muted" className="pl-1">
              {t('sources', { count: sources.length })}
            </Text>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
    </Touchable>
  );
}
