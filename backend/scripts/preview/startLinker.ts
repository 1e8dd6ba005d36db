import { Worker } from 'node:worker_threads';
import type { Article } from '@vrelo/core';
import { mergeInto } from '../../src/feeds/draft';
import type { CleanItem } from '../../src/feeds/readFeed';

/** By the articles' ids. */
export type Grouping = ReadonlyMap<string, Pick<Article, 'eventId' | 'topicId'>>;
export type ArticleText = Pick<CleanItem, 'id' | 'sourceId' | 'publishedAt' | 'title' | 'summary'>;

interface Linker {
  add(items: readonly CleanItem[]): void;
  finish(): Promise<Grouping>;
}

/** Links articles on a second thread, which analyses one feed while this one reads the next. */
export function startLinker(): Linker {
  // runPreview.js bundles linkWorker.ts under this name.
  const worker = new Worker(new URL('linkWorker.mjs', import.meta.url));
  const grouping = new Promise<Grouping>((resolve) => worker.once('message', resolve));
  const seen = new Map<string, CleanItem>();

  /** An article that a later feed repeats is sent again, as it will be printed. */
  function textOf(item: CleanItem): ArticleText {
    const { id, sourceId, publishedAt, title, summary } = mergeInto(seen, item);
    return { id, sourceId, publishedAt, title, summary };
  }

  return {
    add: (items) => worker.postMessage(items.map(textOf)),
    finish() {
      worker.postMessage('end');
      return grouping;
    },
  };
}
