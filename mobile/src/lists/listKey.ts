import type { Article, Category } from '@vrelo/core';
import type { Scope } from '@/api/articles';
import { isCategory, type Chip, type OwnChip } from '@/store/chips';

export type ListKey = 'latest' | `category/${Category}` | `topic/${string}` | OwnChip;

export const chipList = (chip: Chip): ListKey => (isCategory(chip) ? `category/${chip}` : chip);

export const topicList = (topicId: string): ListKey => `topic/${topicId}`;

export const isCategoryList = (key: ListKey) => key.startsWith('category/');

export const isTopicList = (key: ListKey) => key.startsWith('topic/');

export const isSearchList = (key: ListKey) => key.startsWith('search/');

/** The category, topic id, source id or query. */
export const subjectOf = (key: ListKey) => key.slice(key.indexOf('/') + 1);

const FIELDS: Record<string, Scope['field']> = {
  category: 'category',
  topic: 'topicId',
  source: 'sourceId',
};

/** Null where no field decides: Latest has every article, and a search what the server finds. */
export function scopeOf(key: ListKey): Scope | null {
  const [kind = ''] = key.split('/');
  const field = FIELDS[kind];
  return field ? { field, value: subjectOf(key) } : null;
}

export function isInScope(key: ListKey, article: Pick<Article, Scope['field']>): boolean {
  const scope = scopeOf(key);
  return !scope || article[scope.field] === scope.value;
}
