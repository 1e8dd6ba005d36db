import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Follow, Save } from '@vrelo/core';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderedCell } from '@/components/feed/OrderedCell';
import { useRootNavigation } from '@/hooks/navigation';
import { Button } from '@/components/ui/Button';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Notice } from '@/components/ui/Notice';
import type { KeptEntry } from '@/library/entry';
import { GRID } from '@/theme/tokens';
import { FollowedTopicRow } from './FollowedTopicRow';
import { libraryRowsOf, type LibraryRow } from './libraryRows';
import { SavedArticleRow } from './SavedArticleRow';

const ROOM_FOR_A_TOAST = 15 * GRID;

interface LibraryListProps {
  saves: KeptEntry<Save>[];
  follows: KeptEntry<Follow>[];
}

export const LibraryList = memo(function LibraryList({ saves, follows }: LibraryListProps) {
  const { t } = useTranslation('saved');
  const [isUnfolded, setIsUnfolded] = useState(false);
  const ref = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(ref);

  function renderRow(row: LibraryRow) {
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
        return <SavedArticleRow {...row.save} />;
    }
  }

  return (
    <FlashList
      ref={ref}
      testID="story-list"
      data={libraryRowsOf(saves, follows, isUnfolded)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      CellRendererComponent={OrderedCell}
      // Otherwise a new save would be put above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingTop: GRID, paddingBottom: ROOM_FOR_A_TOAST }}
      ListFooterComponent={saves.length === 0 ? <NothingSaved /> : null}
      ListFooterComponentStyle={{ flexGrow: 1 }}
    />
  );
});

function NothingSaved() {
  const { t } = useTranslation('saved');
  const navigation = useRootNavigation();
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
