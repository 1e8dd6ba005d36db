import { expect, test } from 'vitest';
import { articleTermsOf } from './articleTerms';
import { mostTypical, RELATED_SIMILARITY, similarityTo } from './similarity';
import { aRow } from './test/rows';

const terms = (title) => articleTermsOf(title, '');

test('similarity tells related stories from those that share a common word', () => {
  const similarity = similarityTo(terms('Nova žičara na Vlašiću primila prve skijaše'));
  expect(similarity(terms('Нова жичара на Влашићу примила прве скијаше'))).toBe(1);
  expect(similarity(terms('Skijaši na Vlašiću čekaju snijeg'))).toBeGreaterThan(RELATED_SIMILARITY);
  expect(similarity(terms('Nova pravila za uvoz mlijeka'))).toBeLessThan(RELATED_SIMILARITY);
  expect(similarity(terms('…'))).toBe(0);
});

test('two topics are alike by what most of their articles say', () => {
  const similarity = similarityTo(
    terms('Rudari u Kaknju počeli štrajk'),
    terms('Štrajk rudara u Kaknju, ministar otputovao na sajam'),
  );
  const talks = ['Pregovori o štrajku u Kaknju', 'Rudari iz Kaknja pregovaraju'].map(terms);
  const fair = ['Ministar otvorio sajam meda', 'Počeo sajam meda'].map(terms);
  expect(similarity(...talks)).toBeGreaterThan(2 * similarity(...fair));
});

test('the most typical row says what the others say, without an angle of its own', () => {
  const rows = [
    'Gradonačelnik Perić presjekao vrpcu: Zenica dobila most kakav zaslužuje',
    'Otvoren novi most u Zenici',
    'Novi most u Zenici otvoren uz tri godine kašnjenja',
    'Konačno otvoren!',
  ].map((title) => aRow(title));
  expect(mostTypical(rows)).toBe(rows[1]);
  expect(mostTypical([rows[1], aRow('Отворен нови мост у Зеници')])).toBe(rows[1]);
  expect(mostTypical([])).toBeUndefined();
});

test('a headline that names a day as "sutra" gives way to one that stays true', () => {
  const rows = [
    'Sutra otvaranje mosta u Zenici',
    'Most u Zenici spreman za otvaranje',
    'Zenica: Sutra otvaranje mosta',
  ].map((title) => aRow(title));
  expect(mostTypical(rows)).toBe(rows[1]);
});
