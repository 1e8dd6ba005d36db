import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { mergeInto } from '../../src/feeds/draft';
import type { CleanItem } from '../../src/feeds/readFeed';

/** Each story's events, as their reports' ids. The first is also the event's. */
export type Grouping = { topicId: string | null; events: string[][] }[];
export type ArticleText = Pick<CleanItem, 'id' | 'sourceId' | 'publishedAt' | 'title' | 'summary'>;

interface Linker {
  add(items: readonly CleanItem[]): void;
  finish(): Promise<Grouping>;
}

/** runPreview.js bundles each worker under its name. */
const startWorker = (name: string, port: MessagePort) =>
  new Worker(new URL(`${name}.mjs`, import.meta.url), { workerData: port, transferList: [port] });

/** While this thread reads a feed, a second stems the last one and passes it to a third, to link. */
export function startLinker(): Linker {
  const { port1, port2 } = new MessageChannel();
  const stemmer = startWorker('stemWorker', port1);
  const linker = startWorker('linkWorker', port2);
  const grouping = new Promise<Grouping>((resolve) => linker.once('message', resolve));
  const seen = new Map<string, CleanItem>();

  /** An article that a later feed repeats is sent again, as it will be printed. */
  function textOf(item: CleanItem): ArticleText {
    const { id, sourceId, publishedAt, title, summary } = mergeInto(seen, item);
    return { id, sourceId, publishedAt, title, summary };
  }

  return {
    add: (items) => stemmer.postMessage(items.map(textOf)),
    finish() {
      stemmer.postMessage('end');
      return grouping;
    },
  };
}
