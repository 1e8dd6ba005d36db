import { CATEGORIES, type Category } from '@vrelo/core';

export type ListKey = 'latest' | `category/${Category}`;

export const categoryList = (category: Category): ListKey => `category/${category}`;

export const LIST_KEYS: readonly ListKey[] = ['latest', ...CATEGORIES.map(categoryList)];

const categoryByList = new Map(CATEGORIES.map((category) => [categoryList(category), category]));

export const categoryOfList = (key: ListKey): Category | undefined => categoryByList.get(key);

export function belongsTo(key: ListKey, article: { category: Category }): boolean {
  return key === 'latest' || categoryOfList(key) === article.category;
}
