import { Readable } from 'node:stream';
import { pMapIterable } from 'p-map';
import { mergeRepeats } from '../src/feeds/draft';
import { categoriseFeed } from '../src/feeds/readFeed';
import { FeedError } from '../src/http/FeedError';
import { articlesOf, asJsonLines, asReport } from './preview/output';
import { parseOptions, USAGE, type PreviewOptions } from './preview/options';
import { isUrl, readSource, type SourceFeed } from './preview/readSource';
import { startLinker } from './preview/startLinker';

const DOWNLOADS_AT_ONCE = 8;
/** With more, they would all be parsed before the first reached the linker. */
const FILES_AT_ONCE = 2;

async function preview({ addresses, asJson, now }: PreviewOptions): Promise<void> {
  const linker = startLinker();
  const sources = [];
  const attempts = pMapIterable(addresses, (address) => tryToRead(address, now), {
    concurrency: addresses.some(isUrl) ? DOWNLOADS_AT_ONCE : FILES_AT_ONCE,
  });
  for await (const source of attempts) {
    if (!source) continue;
    sources.push(source);
    linker.add(source.feed.items);
  }
  // Linking needs no categories, so the two run side by side.
  const grouping = linker.finish();
  const readings = sources.map(({ address, context, feed }) => ({
    address,
    sourceId: context.source.id,
    ...categoriseFeed(feed, context),
  }));
  const drafts = mergeRepeats(readings.flatMap((reading) => reading.drafts));
  const articles = await articlesOf(drafts, grouping, now);
  Readable.from(asJson ? asJsonLines(articles) : asReport(readings, articles)).pipe(process.stdout);
}

async function tryToRead(address: string, now: number): Promise<SourceFeed | null> {
  try {
    const source = await readSource(address, now);
    const { skipped } = source.feed;
    if (skipped > 0) {
      console.error(`${address}: items skipped for lack of a title or a web link: ${skipped}`);
    }
    return source;
  } catch (error) {
    console.error(`${address}: ${causeOf(error)}`);
    process.exitCode = 1;
    return null;
  }
}

function causeOf(error: unknown): string {
  if (error instanceof FeedError) return error.message;
  if (!(error instanceof Error && 'code' in error)) throw error;
  if (error.code === 'ENOENT') return 'No such file (a url starts with http:// or https://)';
  return error.code === 'EISDIR' ? 'This is a directory, not a feed' : error.message;
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const parsed = parseOptions(process.argv.slice(2));
if (parsed === 'help') {
  console.log(USAGE);
} else if ('problem' in parsed) {
  console.error(`${parsed.problem}\n\n${USAGE}`);
  process.exitCode = 2;
} else {
  await preview(parsed);
}
