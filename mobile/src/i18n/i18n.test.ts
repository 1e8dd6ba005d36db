import { languageForDevice } from '@vrelo/core';
import { describe, expect, it } from 'vitest';
import { placeholdersOf } from '../../../core/test/placeholders';
import { i18n } from './i18n';
import * as subjects from './strings';

describe('the interface language', () => {
  it.each([
    ['bs', 'bs'],
    ['hr', 'bs'],
    ['sr', 'bs'],
    ['en', 'en'],
    ['de', 'en'],
    [null, 'en'],
  ])('on a device in %s is %s', (device, language) => {
    expect(languageForDevice(device)).toBe(language);
  });
});

describe('strings', () => {
  it.each(Object.entries(subjects))('of %s take the same values in both languages', (_, both) => {
    expect(new Set(placeholdersOf(both.bs))).toEqual(new Set(placeholdersOf(both.en)));
  });

  it('follow the Bosnian plural', () => {
    const t = i18n.getFixedT('bs', 'story');
    expect([2, 11, 21].map((count) => t('sources', { count }))).toEqual([
      '2 izvora',
      '11 izvora',
      '21 izvor',
    ]);
  });

  it.each(["Glas & Riječ <BiH> d'oo", '$t(missing) {{source}}'])('keep "%s" as text', (source) => {
    const t = i18n.getFixedT('en', 'article');
    expect(t('readFullStory', { source })).toBe(`Read full story at ${source}`);
  });
});
