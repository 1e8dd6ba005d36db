import { expect, test } from 'vitest';
import { otherOwnerOf } from './sites';

test.each([
  ['www.vrbas.example/a', 'una.example/', 'vrbas.example/', true],
  ['sport.vrbas.example/a', 'una.example/', 'vrbas.example/', true],
  ['una.example/sport/a', 'una.example/vijesti', 'una.example/sport', true],
  ['una.example/a', 'una.example/naslovna', 'sport.una.example/', false],
  ['novo.example/a', 'una.example/', 'vrbas.example/', false],
])('%s, listed by %s, belongs to %s: %s', (link, lister, other, isOthers) => {
  const owner = { homeUrl: `https://${other}` };
  expect(otherOwnerOf(`https://${link}`, `https://${lister}`, [owner]) === owner).toBe(isOthers);
});
