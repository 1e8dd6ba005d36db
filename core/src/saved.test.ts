import { expect, test } from 'vitest';
import { anArticle, aSource } from '../test/builders';
import { openSave, saveOf } from './saved';

test('a save keeps the 15 and 5 fields that the rules demand, whatever articles and sources gain', () => {
  const { article, source } = saveOf(anArticle({ author: 'Amra' }), aSource({ owner: 'Edin' }));
  expect([Object.keys(article).length, Object.keys(source).length]).toEqual([15, 5]);
});

test('a save opens as a whole article and source, so each later field needs a default', () => {
  const [article, source] = [anArticle(), aSource()];
  const opened = openSave(saveOf(article, source));
  expect(opened).toMatchObject(saveOf(article, source));
  expect(Object.keys(opened.article).sort()).toEqual(Object.keys(article).sort());
  expect(Object.keys(opened.source).sort()).toEqual(Object.keys(source).sort());
});
