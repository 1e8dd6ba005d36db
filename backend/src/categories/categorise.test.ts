import { statSync } from 'node:fs';
import { CATEGORIES } from '@vrelo/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toCyrillic } from '../../../dev/portals/alphabets';
import { categorise, eventCategoryOf } from './categorise';
import { featuresOf } from './features';

const article = (title, fields = {}) => ({
  title,
  summary: '',
  url: 'https://novi-portal.example/clanak/1',
  tags: [],
  feedSection: null,
  sectionMap: {},
  ...fields,
});
const categoryOf = (filed) => categorise(filed).category;
const under = (section) => ({ url: `https://novi-portal.example/${section}/naslov/1` });

const HEADLINES = [
  ['politics', 'Opozicija napustila sjednicu Doma naroda zbog izmjena Izbornog zakona'],
  ['politics', 'Lideri stranaka bez dogovora o koaliciji, OHR poziva na dijalog'],
  ['bih', 'Sutra oblačno s kišom, u Hercegovini do 14 stepeni'],
  ['bih', 'Učenici iz Maglaja dobili obnovljenu školu'],
  ['world', 'Francuski parlament izglasao nepovjerenje vladi'],
  ['world', 'Dronovi pogodili luku, pregovori o primirju prekinuti'],
  ['sport', 'Golman odbranio dva penala i odveo ekipu u polufinale'],
  ['sport', 'Rukometašice slavile na startu kvalifikacija'],
  ['entertainment', 'Pjevačica najavila novi album i turneju'],
  ['entertainment', 'Premijera predstave otvorila pozorišni festival u Zenici'],
  ['crime', 'Uhapšen osumnjičeni za pljačku zlatare u Doboju'],
  ['crime', 'Dvoje povrijeđenih u sudaru kod Kaknja'],
  ['economy', 'Izvoz namještaja porastao, kompanije traže radnike'],
  ['economy', 'Banke snizile kamate na stambene kredite'],
  ['other', 'Recept za kolač od jabuka gotov za pola sata'],
  ['other', 'Nova aplikacija produžava trajanje baterije telefona'],
];

describe('categorise', () => {
  it.each(HEADLINES)('finds %s in the title alone: %s', (category, title) => {
    expect(categoryOf(article(title))).toBe(category);
  });

  it('reads the summary when the title gives nothing away', () => {
    const summary = 'Trener je nakon utakmice pohvalio golmana i navijače.';
    expect(categoryOf(article('Ovo niko nije očekivao', { summary }))).toBe('sport');
  });

  it.each(HEADLINES.filter(([category]) => ['politics', 'crime', 'economy'].includes(category)))(
    'lifts %s out of a BiH section: %s',
    (category, title) => {
      expect(categoryOf(article(title, under('vijesti/bih')))).toBe(category);
    },
  );

  it('tells a crime at home from the same crime abroad', () => {
    const at = (place) => categoryOf(article(`Muškarac uhapšen nakon pucnjave u ${place}`));
    expect(['Tuzli', 'Čapljini', 'Beogradu', 'Parizu'].map(at)).toEqual([
      'crime',
      'crime',
      'world',
      'world',
    ]);
  });

  it.each([
    ['crime', ['Kotor Varoši', 'Milićima', 'Kostajnici', 'Busovači']],
    ['world', ['Ivanjici', 'Velikoj Gorici', 'Pljevljima', 'Ptuju', 'Ogulinu', 'Schwabachu']],
  ])('finds %s in a stabbing in one of these small towns: %s', (category, towns) => {
    const at = (town) => categoryOf(article(`Mladić izboden u ${town}, policija traži napadača`));
    expect(towns.map(at)).toEqual(towns.map(() => category));
  });

  it('tells a wildfire at home from one across the border', () => {
    const near = (town) => categoryOf(article(`Gori šuma kod ${town}, vatrogasci brane kuće`));
    expect(['Stoca', 'Trogira', 'Ulcinja'].map(near)).toEqual(['crime', 'world', 'world']);
  });

  it("gives an event the category of its reports' evidence together", () => {
    const reports = [
      'Tužilaštvo traži pritvor za osumnjičenog za pucnjavu',
      'Francuska policija u Parizu uhapsila osumnjičenog za pucnjavu, javlja AFP',
    ].map((title) => categorise(article(title)));
    expect(reports.map(({ category }) => category)).toEqual(['crime', 'world']);
    expect(eventCategoryOf(reports.map(({ categoryScores }) => categoryScores))).toBe('world');
  });

  it('takes foreign politics out of a politics section', () => {
    const title = 'Njemački kancelar i francuski predsjednik razgovarali o Ukrajini';
    expect(categoryOf(article(title, { tags: ['Politika'] }))).toBe('world');
  });

  it.each([
    ['Politika', 'politics'],
    ['BiH', 'bih'],
    ['Društvo', 'bih'],
    ['Svijet', 'world'],
    ['Sport', 'sport'],
    ['Kultura', 'entertainment'],
    ['Crna hronika', 'crime'],
    ['Biznis', 'economy'],
    ['Lifestyle', 'other'],
  ])('follows the section %s when the text is vague', (tag, category) => {
    expect(categoryOf(article('Poznato šta slijedi u utorak', { tags: [tag] }))).toBe(category);
  });

  it('answers "other" when there is nothing to go by', () => {
    expect(categoryOf(article('…'))).toBe('other');
  });

  it('sees the same article in Latin, in Cyrillic, in capitals and without diacritics', () => {
    const word = fc.constantFrom(
      ...HEADLINES.flatMap(([, title]) => title.split(' ')),
      'SAD-a',
      'džep',
    );
    const text = fc.array(word, { maxLength: 60, size: 'max' }).map((words) => words.join(' '));
    const tag = fc.constantFrom('Društvo', 'Crna hronika', 'Košarka', 'Izdvojeno');
    const respelling = fc.constantFrom(
      toCyrillic,
      (latin) => latin.toUpperCase(),
      (latin) => latin.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'dj'),
    );
    fc.assert(
      fc.property(text, text, tag, respelling, (title, summary, section, respell) => {
        const latin = article(title, { summary, tags: [section] });
        const other = article(respell(title), {
          summary: respell(summary),
          tags: [respell(section)],
        });
        expect(featuresOf(other)).toEqual(featuresOf(latin));
        expect(categoryOf(other)).toBe(categoryOf(latin));
      }),
    );
  });

  it('gives any text a category, whatever was categorised before', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, text, (title, between) => {
        const first = categoryOf(article(title));
        categoryOf(article(between));
        expect(CATEGORIES).toContain(first);
        expect(categoryOf(article(title))).toBe(first);
      }),
    );
  });

  it('ships at most 2 MB of weights', () => {
    expect(statSync(new URL('categories.model.json', import.meta.url)).size).toBeLessThanOrEqual(
      2e6,
    );
  });
});
