import { Worker } from 'node:worker_threads';
import type { CleanItem } from '../../src/feeds/normaliseFeed';

export type TopicIds = ReadonlyMap<string, string>;

interface Linker {
  add(items: readonly CleanItem[]): void;
  finish(): Promise<TopicIds>;
}

/** Links stories on a second thread, which analyses one feed while this one reads the next. */
export function startLinker(): Linker {
  // runPreview.js bundles linkWorker.ts under this name.
  const worker = new Worker(new URL('linkWorker.mjs', import.meta.url));
  const topicIds = new Promise<TopicIds>((resolve) => worker.once('message', resolve));
  return {
    add: (items) => worker.postMessage(items),
    finish() {
      worker.postMessage('end');
      return topicIds;
    },
  };
}
