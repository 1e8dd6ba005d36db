import { CATEGORIES, type Category } from '@vrelo/core';
import { sumBy } from 'es-toolkit';
import model from './categories.model.json' with { type: 'json' };
import { featuresOf, type FiledArticle } from './features';
import { categoryScoresOf, likeliestCategory } from './model';

const weights = new Int8Array(Buffer.from(model.weights, 'base64'));

/** Weighs where the portal filed an article against what its title and summary say. */
export function categorise(article: FiledArticle) {
  const categoryScores = categoryScoresOf(featuresOf(article), { weights, scale: model.scale });
  return { category: likeliestCategory(categoryScores), categoryScores };
}

/** The category that an event's reports make likeliest together, given the scores of each. */
export function eventCategoryOf(reports: readonly (readonly number[])[]): Category {
  return likeliestCategory(CATEGORIES.map((_, column) => sumBy(reports, (it) => it[column] ?? 0)));
}
