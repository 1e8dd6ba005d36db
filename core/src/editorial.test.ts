import { expect, test, vi } from 'vitest';
import { listArticlesContract, listTopicsContract, topicFormSchema } from './editorial';
import { sourceFormSchema } from './editorialSources';
import { pushTextSchema } from './push';

test('a title becomes one line, in composed letters', () => {
  expect(topicFormSchema.parse({ title: ' Budz\u030Cet\r\n\tza 2027. ' })).toEqual({
    title: 'Budžet za 2027.',
  });
});

test.each([
  ['a search of articles', listArticlesContract.request.shape.query],
  ['a search of topics', listTopicsContract.request.shape.query],
  ["a topic's title", topicFormSchema.shape.title],
  ["a source's name", sourceFormSchema.shape.name],
  ["a push's text", pushTextSchema],
])('%s that is far too long is refused before it is tidied', (_field, schema) => {
  const normalize = vi.spyOn(String.prototype, 'normalize').mockClear();
  const marks = 'a' + '\u0301'.repeat(50_000) + '\u0316'.repeat(50_000);
  expect(schema.safeParse(marks).error.issues).toMatchObject([{ message: 'tooLong' }]);
  expect(normalize).not.toHaveBeenCalled();
});
