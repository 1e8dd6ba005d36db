import { writeFileSync } from 'node:fs';
import { readCorpus } from './corpus';
import { learnRegressions } from './learn';
import { learnVocabulary } from './vocabulary';

const corpus = await readCorpus();
const vocabulary = learnVocabulary(corpus.stream);
const model = {
  regressions: learnRegressions(corpus, vocabulary),
  vocabulary: Object.fromEntries(
    [...vocabulary].map(([text, { rarity, routine }]) => [text, [rarity, routine]]),
  ),
};
const json = JSON.stringify(model, (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toPrecision(4)) : value,
);
writeFileSync(new URL('../../src/topics/linking.model.json', import.meta.url), `${json}\n`);
console.log(`linking.model.json: ${Math.ceil(json.length / 1000)} KB`);
