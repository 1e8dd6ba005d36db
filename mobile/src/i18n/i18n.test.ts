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
    ['de', 'bs'],
    [null, 'bs'],
  ])('on a device in %s is %s', (device, language) => {
    expect(languageForDevice(device)).toBe(language);
  });
});

describe('strings', () => {
  it.each(Object.entries(subjects))('of %s take the same values in both languages', (_, both) => {
    expect(new Set(placeholdersOf(both.bs))).toEqual(new Set(placeholdersOf(both.en)));
  });

  it.each([
    ['news:sources', '1 izvor, 2 izvora, 5 izvora, 12 izvora, 21 izvor, 24 izvora'],
    ['topic:articles', '1 članak, 2 članka, 5 članaka, 12 članaka, 21 članak, 24 članka'],
    ['feed:newStories', '1 nova vijest, 3 nove vijesti, 11 novih vijesti, 21 nova vijest'],
    ['settings:sources.hidden', '1 skriven, 4 skrivena, 5 skrivenih, 14 skrivenih'],
    ['account:sync.waiting', '2 izmjene čekaju sinhronizaciju, 5 izmjena čeka sinhronizaciju'],
  ])('follow the Bosnian plural in %s', (key, forms) => {
    const t = i18n.getFixedT('bs');
    for (const form of forms.split(', ')) expect(t(key, { count: parseInt(form) })).toBe(form);
  });

  it.each(["Glas & Riječ <BiH> d'oo", '$t(missing) {{source}}'])('keep "%s" as text', (source) => {
    const t = i18n.getFixedT('en', 'article');
    expect(t('readFullStory', { source })).toBe(`Read full story at ${source}`);
  });
});
