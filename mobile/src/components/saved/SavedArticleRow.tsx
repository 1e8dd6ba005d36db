import type { Save } from '@vrelo/core';
import { memo } from 'react';
import { View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { unsave } from '@/store/savedActions';
import { SwipeToRemove } from './SwipeToRemove';

export const SavedArticleRow = memo(function SavedArticleRow({ article, source }: Save) {
  return (
    <View className="pb-3">
      <SwipeToRemove id={article.id} onRemove={() => unsave(article.id)}>
        <NewsCard article={article} source={source} />
      </SwipeToRemove>
    </View>
  );
});
