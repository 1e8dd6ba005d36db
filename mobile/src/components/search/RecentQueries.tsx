import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/Titles';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { forgetAllQueries, forgetQuery, useRecentQueries } from '@/store/recentQueries';

interface RecentQueriesProps {
  onChoose: (query: string) => void;
}

export function RecentQueries({ onChoose }: RecentQueriesProps) {
  const { t } = useTranslation('search');
  const { queries } = useRecentQueries();
  if (queries.length === 0) {
    return (
      <Notice icon="search" tone="accent" title={t('invitation')} detail={t('invitationDetail')} />
    );
  }
  return (
    <View className="px-4 pb-4">
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <GroupLabel label={t('recent')} className="shrink" />
        <Button kind="plain" label={t('clearRecent')} onPress={forgetAllQueries} />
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
              onPress={() => forgetQuery(query)}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}
