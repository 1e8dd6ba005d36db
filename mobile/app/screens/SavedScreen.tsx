import { useFocusEffect } from '@react-navigation/native';
import { SAVE_LIMIT } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { SavedList } from '@/components/saved/SavedList';
import { UnsyncedStrip } from '@/components/saved/UnsyncedStrip';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/Titles';
import { Text } from '@/components/ui/Text';
import { useKept } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';
import { saved } from '@/saved/saved';

const sync = () => void saved.sync();

export function SavedScreen() {
  const { t } = useTranslation(['saved', 'common']);
  const saves = useKept(saved.saves);
  const follows = useKept(saved.follows);
  const hasLargeText = useHasLargeText();
  const kept = saves?.length ?? 0;
  useFocusEffect(sync);

  return (
    <Screen>
      <ScreenTitle title={t('common:tabs.Saved')}>
        {kept > 0 && (
          <Text variant="caption" tone={kept < SAVE_LIMIT ? 'muted' : 'danger-ink'}>
            {hasLargeText ? `${kept}/${SAVE_LIMIT}` : t('tally', { kept, limit: SAVE_LIMIT })}
          </Text>
        )}
      </ScreenTitle>
      <UnsyncedStrip />
      {saves && follows ? <SavedList saves={saves} follows={follows} /> : <ListSkeleton />}
    </Screen>
  );
}
