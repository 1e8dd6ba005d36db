import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foldText } from './fold';
import { prefixPatternsOf } from './typing';
import { stemOf } from './stem';

const FAMILIES = [
  'izbori izborima izbora Избори IZBORE',
  'Bihać Bihaću bihac Бихаћа',
  'Đoković djokovic dokovic Ђоковићем Đokovićev',
  'Sarajevo Sarajeva Sarajevu Sarajevom',
  'Marić Marićem Marićeva Marićevih',
  'putnik putnikova putnikovom putnici',
  'Luka Luci Luke',
  'Banja Banjoj Banje',
  'Banjaluka Banjaluci',
  'Kakanj Kaknju',
  'Doboj Doboju Dobojem',
  'predsjednik predsjednici predsjednika predsjednicima',
  'ministar ministra ministri ministara',
  'sastanak sastanka sastanci',
  'podatak podatka podaci podataka',
  'tužilac tužioca tužioci tužilaca',
  'grad gradovi gradovima gradom',
  'problem problema problemom problemima',
  'program programa programu',
  'razlog razloga razlozi razlozima',
  'nesreća nesreći nesrećama',
  'novi novog novoga novoj novih',
  'poginuo poginula poginuli',
  'posao posla poslovi',
  'turizam turizma',
  'vrijeme vremena vremenom vreme',
  'ime imena imenom',
  'dijete djeteta djeca djecu deca',
  'građanin građanina građani građanima',
  'Una Uni Unu Unom',
  'dolazak dolaska dolasci',
  'zaključak zaključka zaključci zaključaka',
  'napredak napretka',
  'pisac pisca pisci',
  'zemlja zemalja',
  'žrtva žrtava',
  'podrška podršci',
  'javnost javnošću',
  'City Cityja',
  'Zelenski Zelenskij Zelenskog Zelensky',
  'MUP MUP-a MUP-om МУП-у',
  '19.000 19000',
  '5,6 5.6',
];
const stemsOf = (words) => new Set(words.split(' ').map(stemOf));

describe('stemOf', () => {
  test.each(FAMILIES)('unites %s', (words) => {
    expect([...stemsOf(words)]).toHaveLength(1);
  });

  test.each([
    'vijeće već vijek',
    'Kosovo kosa',
    'rijeka riječ',
    'brak braća',
    'Doboj doba',
    'Srebrenik Srebrenica',
    'reklama rekla',
    'uslovi ušli',
    'policija polica politika',
    'Iran Irak',
    'SAD sada',
    'dijete dijeta',
    'voz vozi',
    'Šipovo SIPA',
    'Češka češće',
    'pušač puška',
    'Eva evo',
    'kolega kolo',
    'Dinamo Dino',
    'kino Kina',
    '5,6 56',
  ])('keeps apart %s', (words) => {
    expect(stemsOf(words).size).toBe(words.split(' ').length);
  });

  test('ignores the case and the diacritics of any word', () => {
    const word = fc.string({ unit: fc.constantFrom(...'aeioujkmdčćžšđљђа'), minLength: 1 });
    fc.assert(
      fc.property(word, (typed) => {
        const spellings = [typed.toUpperCase(), foldText(typed), typed.replaceAll('đ', 'd')];
        expect([...stemsOf(spellings.join(' '))]).toEqual([stemOf(typed)]);
      }),
    );
  });
});

describe('prefixPatternsOf', () => {
  const finds = (typed, word) =>
    new RegExp(`^(?:${prefixPatternsOf(typed).join('|')})$`).test(stemOf(word));

  test('finds a word at every keystroke', () => {
    const missed = FAMILIES.flatMap((words) => words.split(' ')).flatMap((word) =>
      [...word].map((_, index) => word.slice(0, index + 1)).filter((typed) => !finds(typed, word)),
    );
    expect(missed).toEqual([]);
  });

  test.each([
    ['mosta', 'moskva'],
    ['gradon', 'grad'],
    ['izbj', 'izbori'],
  ])('%s does not find %s', (typed, word) => {
    expect(finds(typed, word)).toBe(false);
  });
});
