import { CATEGORIES, type Article, type Category } from '@vrelo/core';

const TOPIC_PREFIX = 'topic/';

export type ListKey = 'latest' | `category/${Category}` | `${typeof TOPIC_PREFIX}${string}`;

export const categoryList = (category: Category): ListKey => `category/${category}`;

export const topicList = (topicId: string): ListKey => `${TOPIC_PREFIX}${topicId}`;

/** The lists that have a copy on the device. */
export const CACHED_LIST_KEYS: readonly ListKey[] = ['latest', ...CATEGORIES.map(categoryList)];

const categoryByList = new Map(CATEGORIES.map((category) => [categoryList(category), category]));

export const categoryOfList = (key: ListKey): Category | undefined => categoryByList.get(key);

export function topicOfList(key: ListKey): string | undefined {
  return key.startsWith(TOPIC_PREFIX) ? key.slice(TOPIC_PREFIX.length) : undefined;
}

export function belongsTo(key: ListKey, article: Pick<Article, 'category' | 'topicId'>): boolean {
  const { category, topicId } = article;
  return key === 'latest' || categoryOfList(key) === category || topicOfList(key) === topicId;
}
