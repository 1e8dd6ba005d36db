import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Follow, Save } from '@vrelo/core';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { RecyclingList } from '@/components/feed/RecyclingList';
import { Button } from '@/components/ui/Button';
import { GroupLabel } from '@/components/ui/Titles';
import { Notice, RetryNotice } from '@/components/ui/Notice';
import { useRootNavigation } from '@/hooks/navigation';
import { syncNow, type useSaved } from '@/hooks/saved';
import type { KeptEntry } from '@/saved/entry';
import { GRID } from '@/theme/tokens';
import { FollowedTopicRow } from './FollowedTopicRow';
import { SavedArticleRow } from './SavedArticleRow';

/** More would push the saved articles off the first screen. */
const FOLDED_TOPIC_COUNT = 3;

type SavedRow = { key: string } & (
  | { kind: 'heading'; key: 'topics' | 'articles' }
  | { kind: 'topic'; follow: KeptEntry<Follow> }
  | { kind: 'article'; save: Save }
  | { kind: 'fold' }
);

function rowsOf(
  saves: KeptEntry<Save>[],
  follows: KeptEntry<Follow>[],
  isUnfolded: boolean,
): SavedRow[] {
  const articles = saves.map<SavedRow>(({ id, content }) => ({
    kind: 'article',
    key: `article/${id}`,
    save: content,
  }));
  if (follows.length === 0) return articles;

  const topics = (isUnfolded ? follows : follows.slice(0, FOLDED_TOPIC_COUNT)).map<SavedRow>(
    (follow) => ({ kind: 'topic', key: `topic/${follow.id}`, follow }),
  );
  if (follows.length > FOLDED_TOPIC_COUNT) topics.push({ kind: 'fold', key: 'fold' });
  if (saves.length > 0) articles.unshift({ kind: 'heading', key: 'articles' });
  return [{ kind: 'heading', key: 'topics' }, ...topics, ...articles];
}

const ROOM_FOR_A_TOAST = 15 * GRID;

type SavedListProps = ReturnType<typeof useSaved>;

export const SavedList = memo(function SavedList({ saves, follows, status }: SavedListProps) {
  const { t } = useTranslation('saved');
  const [isUnfolded, setIsUnfolded] = useState(false);
  const ref = useRef<FlashListRef<SavedRow>>(null);
  useScrollToTop(ref);

  function renderRow(row: SavedRow) {
    switch (row.kind) {
      case 'heading':
        return <GroupLabel label={t(row.key)} className="mx-4 pb-3 pt-2" />;
      case 'topic':
        return <FollowedTopicRow id={row.follow.id} storedTitle={row.follow.content.title} />;
      case 'fold':
        return (
          <Button
            kind="plain"
            label={isUnfolded ? t('fewerTopics') : t('allTopics', { total: follows.length })}
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        );
      case 'article':
        return <SavedArticleRow save={row.save} />;
    }
  }

  return (
    <RecyclingList
      ref={ref}
      testID="story-list"
      data={rowsOf(saves, follows, isUnfolded)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      // Otherwise a new save would be put above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingTop: GRID, paddingBottom: ROOM_FOR_A_TOAST }}
      ListFooterComponent={saves.length === 0 ? <NoSaves status={status} /> : null}
      ListFooterComponentStyle={{ flexGrow: 1 }}
    />
  );
});

function NoSaves({ status }: Pick<SavedListProps, 'status'>) {
  const { t } = useTranslation('saved');
  const navigation = useRootNavigation();
  if (status === 'loading') return <ListSkeleton />;
  if (status === 'unavailable')
    return (
      <RetryNotice
        title={t('unavailable.title')}
        detail={t('unavailable.detail')}
        onRetry={syncNow}
      />
    );
  return (
    <Notice
      icon="bookmark"
      tone="accent"
      title={t('empty.title')}
      detail={t('empty.detail')}
      action={{
        label: t('browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
