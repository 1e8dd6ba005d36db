import { writeFileSync } from 'node:fs';
import { readCorpus } from './corpus';

function saveModel(name: string, model: unknown): void {
  const json = `${JSON.stringify(model, null, 2)}\n`;
  writeFileSync(new URL(`../../src/topics/${name}.model.json`, import.meta.url), json);
  console.log(`${name}.model.json: ${Math.ceil(json.length / 1000)} KB`);
}

const { stream, pairs } = await readCorpus();

// Each step runs on the model saved before it, so its code is loaded only then.
const { learnKeyWeights } = await import('./learnKeyWeights');
saveModel('keyWeights', learnKeyWeights(stream));

const { examplesOf } = await import('./examples');
const { learnSameStory } = await import('./learnSameStory');
saveModel('sameStory', learnSameStory(examplesOf(pairs, stream)));
