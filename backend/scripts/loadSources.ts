import { parseArgs } from 'node:util';
import { CATALOGUE } from '../src/sources/catalogue';
import { operate } from './operate';

await operate(async () => {
  // Refuses any argument, so that a hopeful --dry-run or --project writes nothing.
  parseArgs();
  const { loadCatalogue } = await import('../src/sources/storedSources');
  const added = await loadCatalogue(CATALOGUE, Date.now());
  return `Sources added: ${added}. Already there, and left as they are: ${CATALOGUE.length - added}.`;
});
