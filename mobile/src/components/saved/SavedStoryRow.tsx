import type { Save } from '@vrelo/core';
import { memo } from 'react';
import { View } from 'react-native';
import { StoryCard } from '@/components/article/StoryCard';
import { unsave } from './libraryActions';
import { SwipeToRemove } from './SwipeToRemove';

export const SavedStoryRow = memo(function SavedStoryRow({ article, source }: Save) {
  return (
    <View className="pb-3">
      <SwipeToRemove id={article.id} onRemove={() => unsave(article.id)}>
        <StoryCard article={article} source={source} />
      </SwipeToRemove>
    </View>
  );
});
