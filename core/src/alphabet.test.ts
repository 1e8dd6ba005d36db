import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toLatin } from './alphabet';

it.each([
  ['Ђаци у Чајничу чекају ћуприју', 'Đaci u Čajniču čekaju ćupriju'],
  ['Љиљана Њежић и Џевад', 'Ljiljana Nježić i Dževad'],
  ['ЊЕМАЧКИ КРАЉ У ЏАМИЈИ', 'NJEMAČKI KRALJ U DŽAMIJI'],
  ['Ухапшен Љ. Њ. (VIDEO)', 'Uhapšen Lj. Nj. (VIDEO)'],
])('writes "%s" as "%s"', (cyrillic, latin) => {
  expect(toLatin(cyrillic)).toBe(latin);
});

it('leaves no Serbian letter, and writes the same letters whatever their case', () => {
  const letters = [...'абвгдђежзијклљмнњопрстћуфхцчџш'].flatMap((it) => [it, it.toUpperCase()]);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...letters, ' ', '-', 'č') }), (text) => {
      expect(toLatin(text)).not.toMatch(/\p{Script=Cyrillic}/u);
      expect(toLatin(text).toLowerCase()).toBe(toLatin(text.toLowerCase()));
    }),
  );
});
