import type { Follow, Save } from '@vrelo/core';
import type { KeptEntry } from '@/library/entry';

/** More would push the saved articles off the first screen. */
const FOLDED_TOPIC_COUNT = 3;

export type LibraryRow = { key: string } & (
  | { kind: 'heading'; key: 'topics' | 'articles' }
  | { kind: 'topic'; follow: KeptEntry<Follow> }
  | { kind: 'article'; save: Save }
  | { kind: 'fold' }
);

export function libraryRowsOf(
  saves: KeptEntry<Save>[],
  follows: KeptEntry<Follow>[],
  isUnfolded: boolean,
): LibraryRow[] {
  const articles = saves.map<LibraryRow>(({ id, content }) => ({
    kind: 'article',
    key: `article/${id}`,
    save: content,
  }));
  if (follows.length === 0) return articles;

  const topics = (isUnfolded ? follows : follows.slice(0, FOLDED_TOPIC_COUNT)).map<LibraryRow>(
    (follow) => ({ kind: 'topic', key: `topic/${follow.id}`, follow }),
  );
  if (follows.length > FOLDED_TOPIC_COUNT) topics.push({ kind: 'fold', key: 'fold' });
  if (saves.length > 0) articles.unshift({ kind: 'heading', key: 'articles' });
  return [{ kind: 'heading', key: 'topics' }, ...topics, ...articles];
}
