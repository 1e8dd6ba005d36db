import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { stemOf, stemsOf } from './stem';
import { NAMES, PLACES, SYNONYMS } from './variantLists';
import { joinLongNames, readingsOf, variantsOf, wordKeyOf } from './variants';
import { wordGroupsOf } from './words';

const keyOf = (word) => wordKeyOf(stemOf(word));

function finds(typed, published) {
  const stem = stemOf(published);
  return variantsOf(readingsOf(typed)).some(
    ({ pattern, accepts }) => new RegExp(`^(?:${pattern})$`).test(stem) && accepts(stem),
  );
}

const pairsOf = (words) => words.flatMap((a) => words.filter((b) => b !== a).map((b) => [a, b]));
const pairsIn = (list) => wordGroupsOf(list).flatMap(pairsOf);

describe.each([
  [
    'ekavian and ijekavian',
    `Nemačka Njemačka, severni sjeverni, mleko mlijeka, svet svijetu, leto ljeta, reč riječi,
    predlog prijedlozi, doživeo doživio doživjela, bezbednost bezbjednosti, grejanje grijanja,
    posle poslije, dve dvije`,
  ],
  [
    "the three languages' words",
    `fudbal nogometu, gasovod plinovoda, lekar liječnici, opštinski općinskom, saradnja suradnju,
    organizovan organizirana, kriterijum kriteriji, kontrolisati kontrolirati,
    kritikovao kritizirala, izvršilac izvršitelja, studentkinja studentice, autorka autorica,
    koalicioni koalicijskog, protivzakonit protuzakonito, hemijski kemijska`,
  ],
  [
    'a place and its adjective',
    `Tuzla tuzlanskog, Mostar mostarski, Zenica zenička, Sarajevo sarajevskih, Bihać bihaćki,
    Kakanj kakanjski, Jajce jajački, Bijeljina bijeljinska`,
  ],
  [
    'a name and its likeliest transcription',
    'Schmidt Šmita, Biden Bajdenu, Scholz Šolc, Washington vašingtonski, Manchester Mančesteru',
  ],
])('%s', (_, list) => {
  test('share a key', () => {
    expect(pairsIn(list).filter(([a, b]) => keyOf(a) !== keyOf(b))).toEqual([]);
  });

  test('find each other', () => {
    expect(pairsIn(list).filter((pair) => !finds(...pair))).toEqual([]);
  });
});

test('foreign names that no list holds find their transcriptions, and back', () => {
  const list = `James Džejms, Gates Gejts, Jackson Džekson, Sullivan Salivan, Bayern Bajerna,
    Leipzig Lajpcig, Taylor Tejlor, Zuckerberg Zakerberg, Mourinho Murinjo, Snowden Snouden`;
  expect(pairsIn(list).filter((pair) => !finds(...pair))).toEqual([]);
});

test('every listed word finds the others of its group', () => {
  const pairs = [SYNONYMS, PLACES, NAMES].flatMap(pairsIn);
  expect(pairs.filter((pair) => !finds(...pair))).toEqual([]);
});

test('a sport finds its players, but they find only themselves', () => {
  expect([finds('košarka', 'košarkaši'), finds('nogomet', 'fudbalskog')]).toEqual([true, true]);
  expect(finds('košarkašice', 'košarkaši')).toBe(false);
});

test('different words stay apart', () => {
  const list = `svijet sveti, vijeće već, ljeto let, cijeli čelo, riječ rečeno, tijesto test,
    njegov nego, prijem prema, medvjed Medvedev, Poljska polje, Danska dan, Hrvatska Hrvat,
    Una UNESCO, Damir Demir, Marić Murić, Čović Ković, Adnan Adna, Musk maska, Kalesija Kallas,
    Stjepanović Stepanović, Austrija Australija, Schmidt Smith, Charles Carlos, Džeko Jack,
    posjeta Passat, ranio ranije, Adil Adel, potpis potpiri, Bijeljina Bellingham`;
  expect(pairsIn(list).filter((pair) => finds(...pair))).toEqual([]);
});

test('any word finds its ekavian spelling, and back', () => {
  const syllable = fc.constantFrom('dra', 'ko', 'stu', 'mje', 'lije', 'pe', 'vje', 'brije');
  fc.assert(
    fc.property(fc.array(syllable, { minLength: 2, maxLength: 5 }), (syllables) => {
      const word = `${syllables.join('')}ta`;
      const ekavian = word.replace(/i?je/g, 'e');
      expect([finds(word, ekavian), finds(ekavian, word)]).toEqual([true, true]);
    }),
  );
});

test('a long name becomes the one stem of its short form', () => {
  const joined = (text) => joinLongNames(stemsOf(text).join(' '));
  expect(joined('Iz Banje Luke u Federaciju BiH')).toBe(joined('Iz Banjaluke u FBiH'));
  expect(joined('Savjet ministara')).toBe(joined('Vijeću ministara'));
});
