import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { selfTrain } from './categories/selfTrain';
import { readTrainingData } from './categories/trainingData';

const file = fileURLToPath(new URL('../src/categories/categories.model.json', import.meta.url));

const weights = Buffer.from(selfTrain(await readTrainingData()).buffer).toString('base64');
writeFileSync(file, `${JSON.stringify({ weights })}\n`);
console.log(`Wrote ${file}`);
