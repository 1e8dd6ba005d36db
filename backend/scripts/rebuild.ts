import { parseArgs } from 'node:util';
import { operate } from './operate';

const STAGES = { rows: 'Rebuilding the news before', events: 'Giving events to the news after' };

await operate(async () => {
  // Refuses any argument, so that a hopeful --dry-run or --project writes nothing.
  parseArgs();
  const { rebuildAll } = await import('../src/upkeep/rebuild');
  const { listBadDocuments } = await import('../src/db/badDocuments');
  const { countDocuments } = await import('../src/news/rebuildSteps');

  await rebuildAll(Date.now(), {
    onProgress: ({ stage, reached }) =>
      console.log(`${STAGES[stage]} ${new Date(reached).toISOString().slice(0, 16)}Z`),
  });
  const { articleCount, topicCount } = await countDocuments();
  const bad = (await listBadDocuments()).map(({ path, problem }) => `Bad: ${path} (${problem})`);
  return [`Rebuilt. Articles: ${articleCount}. Topics: ${topicCount}.`, ...bad].join('\n');
});
