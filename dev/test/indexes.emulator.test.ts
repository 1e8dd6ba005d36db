import { Firestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { currentStack } from '../stack/environment';
import { missingIndexes } from './indexes';

test('a query is reported when firestore.indexes.json lacks its index', async () => {
  const projectId = 'demo-indexes';
  const articles = new Firestore({ projectId }).collection('articles');

  await articles.where('category', '==', 'sport').orderBy('publishedAt', 'desc').get();
  await articles.where('isTop', '==', true).orderBy('ingestedAt').get();

  expect(await missingIndexes(currentStack(), projectId)).toEqual([
    'COLLECTION articles (isTop ASCENDING, ingestedAt ASCENDING)',
  ]);
});
