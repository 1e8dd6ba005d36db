import { parseArgs } from 'node:util';
import { readJsonLines } from '../jsonLines';
import { inventedSamples, pickedSamples } from './extraSamples';
import { labelSchema, rowSchema, sampleOf, type Label, type Sample } from './sample';

const USAGE = 'Arguments: LABELLED.jsonl… [--unlabelled FILE.jsonl]…';

export interface TrainingData {
  /** A fair draw from the news, and so the only rows that are ever scored. */
  readonly labelled: readonly (Sample & Label)[];
  /** Labelled rows that were picked or written for training. */
  readonly extra: readonly (Sample & Label)[];
  readonly unlabelled: readonly Sample[];
}

async function readLabelled(file: string): Promise<(Sample & Label)[]> {
  const rows = await readJsonLines(file, rowSchema.extend(labelSchema.shape));
  return rows.map(({ category, alsoRight, ...row }) => ({ ...sampleOf(row), category, alsoRight }));
}

const readUnlabelled = async (file: string) => (await readJsonLines(file, rowSchema)).map(sampleOf);

/** Reads the files that the command line names, or ends the command with the cause. */
export async function readTrainingData(): Promise<TrainingData> {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { unlabelled: { type: 'string', multiple: true, default: [] } },
    });
    if (positionals.length === 0) throw new Error('Name a file of labelled articles.');
    const labelled = (await Promise.all(positionals.map(readLabelled))).flat();
    const unlabelled = (await Promise.all(values.unlabelled.map(readUnlabelled))).flat();
    const extra = [...(await pickedSamples(unlabelled)), ...(await inventedSamples())];
    return { labelled, extra, unlabelled };
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(1);
  }
}
