import { useFocusEffect } from '@react-navigation/native';
import { SAVE_LIMIT } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { OfflineStrip } from '@/components/feed/OfflineStrip';
import { SavedList } from '@/components/saved/SavedList';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ScreenTitle } from '@/components/ui/Titles';
import { syncNow, useSaved, useSyncStatus } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';

export function SavedScreen() {
  const { t } = useTranslation(['saved', 'common']);
  const { saves, follows, status } = useSaved();
  const hasLargeText = useHasLargeText();
  const kept = saves.length;
  useFocusEffect(syncNow);

  return (
    <Screen>
      <ScreenTitle title={t('common:tabs.Saved')}>
        {kept > 0 && (
          <Text variant="caption" tone={kept < SAVE_LIMIT ? 'muted' : 'danger-ink'}>
            {hasLargeText ? `${kept}/${SAVE_LIMIT}` : t('tally', { kept, limit: SAVE_LIMIT })}
          </Text>
        )}
      </ScreenTitle>
      {status === 'ready' && <UnsyncedStrip />}
      <DoubleTapGuard rowCount={saves.length + follows.length} className="flex-1">
        <SavedList saves={saves} follows={follows} status={status} />
      </DoubleTapGuard>
    </Screen>
  );
}

/** Saved works offline, so this shows only when a signed-in reader's sync has failed. */
function UnsyncedStrip() {
  const { t } = useTranslation('saved');
  const { problem } = useSyncStatus();
  return problem && <OfflineStrip message={t(`unsynced.${problem}`)} onRetry={syncNow} />;
}
