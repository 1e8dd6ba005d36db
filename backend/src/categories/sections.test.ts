import { describe, expect, it } from 'vitest';
import { sectionKindsOf } from './sections';

const kindsOf = (path, fields = {}) =>
  sectionKindsOf({
    url: `https://portal.example${path}`,
    tags: [],
    feedSection: null,
    sectionMap: {},
    ...fields,
  });

describe('sectionKindsOf', () => {
  it.each([
    ['/sport/nogomet/naslov/12', ['sport']],
    ['/lat/novosti/Crna_Hronika/naslov', ['crime']],
    ['/magazin/kultura/naslov', ['magazine', 'entertainment']],
    ['/izbori-2030/naslov', ['politics']],
    ['/друштво/naslov', ['local']],
    ['/100%/biznis/naslov', ['economy']],
    ['/clanak/12/sport/', []],
    ['/vijest.php?id=12&ref=/sport/x', []],
  ])('reads the folders of %s', (path, kinds) => {
    expect(kindsOf(path)).toEqual(kinds);
  });

  it.each([
    ['Sport > Tenis', 'sport'],
    ['BiH / Crna hronika', 'crime'],
    ['Kultura i umjetnost', 'entertainment'],
    ['Bosna i Hercegovina', 'bih'],
    ['Вијести из свијета', 'world'],
    ['Lokalne vijesti', 'local'],
  ])('reads the tag "%s"', (tag, kind) => {
    expect(kindsOf('/naslov', { tags: [tag] })).toEqual([kind]);
  });

  it("counts a feed's own section", () => {
    expect(kindsOf('/naslov', { feedSection: 'Ex -Yu' })).toEqual(['world']);
  });

  it('takes the first tag that names a section, and not the keywords after it', () => {
    expect(kindsOf('/naslov', { tags: ['Izdvojeno', 'Кошарка', 'Srbija'] })).toEqual(['sport']);
  });

  it("prefers the source's mapping, however the editor spelt the section", () => {
    const sectionMap = { 'Žuti karton': 'sport' };
    expect(kindsOf('/magazin/zuti-karton/naslov', { sectionMap })).toEqual(['sport']);
    expect(kindsOf('/naslov', { tags: ['BiH', 'Жути картон'], sectionMap })).toEqual(['sport']);
    expect(kindsOf('/svijet/naslov', { sectionMap })).toEqual(['world']);
  });

  it('does not take a year in the url for a mapped section that has no letters', () => {
    expect(kindsOf('/2027/01/naslov', { sectionMap: { '⚽': 'sport' } })).toEqual([]);
  });
});
