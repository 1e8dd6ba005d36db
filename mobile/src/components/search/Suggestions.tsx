import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopicProgress, TopicTile } from '@/components/topic/TopicTile';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { GroupLabel } from '@/components/ui/Titles';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardOpen } from '@/hooks/device';
import { useCurrentTopics } from '@/hooks/search';
import { forgetQueries, useRecentQueries } from '@/store/recentQueries';
import { offerUndo } from '@/store/toast';

interface SuggestionsProps {
  onChoose: (query: string) => void;
}

/** What Search offers while nothing is asked. */
export function Suggestions({ onChoose }: SuggestionsProps) {
  const { t } = useTranslation('search');
  const queryCount = useRecentQueries(({ queries }) => queries.length);
  const topics = useCurrentTopics();
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <DoubleTapGuard rowCount={queryCount}>
      {queryCount > 0 ? (
        <RecentQueries onChoose={onChoose} />
      ) : (
        <Notice
          icon="search"
          tone="accent"
          title={t('invitation')}
          detail={t('invitationDetail')}
          isCompact={isKeyboardOpen || topics.length > 0}
        />
      )}
      {topics.length > 0 && (
        <View className="gap-2 px-4 pb-4 pt-2">
          <GroupLabel label={t('currentTopics')} />
          {topics.map((topic) => (
            <TopicTile
              key={topic.id}
              id={topic.id}
              title={topic.title}
              caption={<TopicProgress topic={topic} />}
            />
          ))}
        </View>
      )}
    </DoubleTapGuard>
  );
}

function RecentQueries({ onChoose }: SuggestionsProps) {
  const { t } = useTranslation('search');
  const { queries } = useRecentQueries();
  const forget = (unwanted: string[]) => offerUndo(t('forgotten'), forgetQueries(unwanted));
  return (
    <View className="px-4 pb-4">
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <GroupLabel label={t('recent')} className="shrink" />
        <Button kind="plain" label={t('clearRecent')} onPress={() => forget(queries)} />
      </View>
      <Card className="py-1">
        {queries.map((query) => (
          <View key={query} className="flex-row items-center pr-1">
            <Touchable
              testID="recent-query"
              spokenAs={query}
              className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-4"
              onPress={() => onChoose(query)}
            >
              <Icon name="time-outline" tone="muted" />
              <Text numberOfLines={2} className="flex-1">
                {query}
              </Text>
            </Touchable>
            <IconButton
              kind="plain"
              icon="close"
              label={t('forget', { query })}
              onPress={() => forget([query])}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}
