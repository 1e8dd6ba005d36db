import { hash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CATEGORIES } from '@vrelo/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { featuresOf } from '../../src/categories/features';
import { categoryScoresOf, likeliestCategory } from '../../src/categories/model';
import { inventedSamples, pickedSamples } from './samples';
import { foldsBy, accuracyOf } from './evaluation';
import { selfTrain } from './training';

function sample(title, fields = {}) {
  const url = `https://portal.example/${title}`;
  const article = { title, summary: '', url, tags: [], feedSection: null, sectionMap: {} };
  return { portal: 'a', day: '2027-01-01', url, title, features: featuresOf(article), ...fields };
}

describe('selfTrain', () => {
  const data = {
    labelled: [sample('lopta mreža', { category: 'sport' })],
    extra: [sample('novac račun', { category: 'economy' })],
    unlabelled: [sample('lopta kopačke'), sample('novac štednja')],
  };

  it('learns words that only unlabelled rows hold', () => {
    const model = selfTrain(data);
    const categoryOf = (title) =>
      likeliestCategory(categoryScoresOf(sample(title).features, model));
    expect(categoryOf('kopačke')).toBe('sport');
    expect(categoryOf('štednja')).toBe('economy');
  });

  it('gives the same weights for the same data', () => {
    expect(Buffer.from(selfTrain(data).weights).equals(Buffer.from(selfTrain(data).weights))).toBe(
      true,
    );
  });
});

describe('foldsBy', () => {
  const labelled = ['Otvoren novi most preko rijeke', 'Drugi', 'Treći', 'Četvrti', 'Peti'].map(
    (title, index) => sample(title, { portal: 'abcde'[index] }),
  );
  const others = [
    sample('FOTO: Otvoren most preko rijeke', { portal: 'z' }),
    sample('Vijest s istog portala', { portal: 'a' }),
    sample('Zatvoren stari most', { portal: 'z' }),
  ];
  const folds = foldsBy(({ portal }) => portal, { labelled, extra: others, unlabelled: others });

  it('tests each labelled row once, and no other', () => {
    expect(folds.flatMap(({ test }) => test)).toEqual(labelled);
  });

  it("keeps the tested portal's rows and copies of its titles out of training", () => {
    const fair = others.slice(2);
    expect(folds[0].training).toEqual({
      labelled: labelled.slice(1),
      extra: fair,
      unlabelled: fair,
    });
  });
});

it('marks an answer right when it is either label', () => {
  const { right, macroF1, confusion } = accuracyOf([
    { category: 'sport', given: 'sport' },
    { category: 'politics', alsoRight: 'bih', given: 'bih' },
    { category: 'crime', given: 'crime' },
    { category: 'crime', alsoRight: 'world', given: 'bih' },
  ]);
  expect(right).toBe(0.75);
  expect(confusion.crime).toMatchObject({ crime: 1, bih: 1, world: 0, F1: 0.67 });
  expect(macroF1).toBeCloseTo((1 + 2 / 3 + 2 / 3) / 8);
});

it('joins a stored label to its article by the hash of the url', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vrelo-labels-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [derby, other, absent] = ['derbi', 'drugo', 'nema'].map((title) => sample(title));
  const lineOf = ({ url }) =>
    JSON.stringify({ urlHash: hash('sha256', url).slice(0, 10), category: 'sport' });
  const file = join(folder, 'labels.jsonl');
  writeFileSync(file, [derby, absent].map(lineOf).join('\n'));
  expect(await pickedSamples([other, derby], file)).toEqual([{ ...derby, category: 'sport' }]);
});

it('has invented headlines for every category', async () => {
  const samples = await inventedSamples();
  expect(new Set(samples.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});
