import type { Article, Category } from '@vrelo/core';
import type { Scope } from '@/api/articles';

export type ListKey = 'latest' | `category/${Category}` | `topic/${string}`;

export const categoryList = (category: Category): ListKey => `category/${category}`;

export const topicList = (topicId: string): ListKey => `topic/${topicId}`;

const FIELDS: Record<string, Scope['field']> = { category: 'category', topic: 'topicId' };

/** Null for Latest, which has every article. */
export function scopeOf(key: ListKey): Scope | null {
  const [kind = '', value = ''] = key.split('/');
  const field = FIELDS[kind];
  return field ? { field, value } : null;
}

export const isTopicList = (key: ListKey) => scopeOf(key)?.field === 'topicId';

export function belongsTo(key: ListKey, article: Pick<Article, Scope['field']>): boolean {
  const scope = scopeOf(key);
  return !scope || article[scope.field] === scope.value;
}
