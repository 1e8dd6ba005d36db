import fc from 'fast-check';
import { expect, test } from 'vitest';
import { topicTitleOf } from './topicTitle';

const PLAIN = 'Otvoren novi most u Zenici';

test.each([
  `${PLAIN} (FOTO)`,
  `${PLAIN} (FOTO) (VIDEO)`,
  `${PLAIN} [foto i video]`,
  `${PLAIN} FOTO/VIDEO`,
  `${PLAIN} /VIDEO`,
  `${PLAIN} - ВИДЕО`,
  `(FOTO+VIDEO) ${PLAIN}`,
  `Video / ${PLAIN}`,
  `Foto/${PLAIN}`,
  `UŽIVO ${PLAIN}`,
  `KONAČNO JE GOTOVO: ${PLAIN}`,
  `SLAVLJE U ZENICI ${PLAIN} (FOTO)`,
])('cleans "%s"', (headline) => {
  expect(topicTitleOf(headline)).toBe(PLAIN);
});

test.each([
  'Video nadzor stiže u škole',
  'Foto-klub slavi jubilej',
  'Planinar (34) spašen s Prenja',
  'TUZLA: Otvoren novi gradski bazen',
  'UEFA Zenici dodijelila završni turnir',
  'MOSTAR DOBIO NOVI BAZEN',
  'Отворен нови мост у Добоју',
  '-20 stepeni izmjereno na Sokocu',
  '(VIDEO)',
])('leaves "%s" alone', (headline) => {
  expect(topicTitleOf(headline)).toBe(headline);
});

test('a title is never empty, and never longer than its headline', () => {
  const unit = fc.constantFrom('FOTO', 'ŠOK', 'Most', 'radi', ' ', ' ', '(', ')', ':', '/', '-');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (headline) => {
      expect(topicTitleOf(headline)).not.toBe('');
      expect(topicTitleOf(headline).length).toBeLessThanOrEqual(headline.length);
    }),
  );
});

test('drops a label after a final separator', () => {
  expect(topicTitleOf('Otvoren most u Zenici | Foto')).toBe('Otvoren most u Zenici');
});
