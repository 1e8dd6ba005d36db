import { useFocusEffect } from '@react-navigation/native';
import { SAVE_LIMIT } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { LibraryList } from '@/components/saved/LibraryList';
import { UnsyncedStrip } from '@/components/saved/UnsyncedStrip';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useShelf } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';
import { library } from '@/store/library';

const sync = () => void library.sync();

export function SavedScreen() {
  const { t } = useTranslation(['saved', 'common']);
  const saves = useShelf(library.saved);
  const follows = useShelf(library.followed);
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
      {saves && follows ? <LibraryList saves={saves} follows={follows} /> : <ListSkeleton />}
    </Screen>
  );
}
