import { oldestFirst } from '@vrelo/core';
import { orderBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Group } from './Group';
import { Linker, type EditorChoices, type StoredRow } from './Linker';
import { judgeBy, REGRESSIONS, VOCABULARY } from './model';
import { RecentNews, type FreshRow } from './RecentNews';

export { LINK_WINDOW } from './RecentNews';
export type { EditorChoices, FreshRow, StoredRow };

/** A link that was not sure enough to make, or that only an editor may make. */
export interface SuggestedLink {
  readonly kind: 'merge' | 'join';
  /** The topic that may merge, or the loose event that may join. */
  readonly id: string;
  readonly topicId: string;
  readonly likelihood: number;
}

export interface Links {
  /** Each fresh article's event. A new event has the id of its first article. */
  readonly eventIds: ReadonlyMap<string, string>;
  /** The final topic of each event that joins one, or that has one and gains a report. */
  readonly topicIds: ReadonlyMap<string, string>;
  readonly newTopicIds: readonly string[];
  /** For each stored topic that merges, the stored topic that it ends in. */
  readonly merges: ReadonlyMap<string, string>;
  /** The likeliest first. */
  readonly suggestedLinks: readonly SuggestedLink[];
}

const topicIdsOf = (groups: Iterable<Group>) =>
  new Map([...groups].filter((it) => it.whole !== it).map(({ id, whole }) => [id, whole.id]));

/** Later articles of the run may have settled a suggestion, or moved its two sides into topics. */
function openSuggestedLinksOf(linker: Linker): SuggestedLink[] {
  const suggestedLinks = linker.suggestedLinks.flatMap(
    ({ own, other, likelihood }): SuggestedLink[] => {
      const [group, topic] = sortBy(
        [own.whole, other.whole],
        ['kind', (it) => it.reports.length, 'id'],
      );
      if (!group || topic?.kind !== 'topic') return [];
      if (group === topic || linker.areKeptApart(group, topic)) return [];
      const kind = group.kind === 'topic' ? 'merge' : 'join';
      return [{ kind, id: group.id, topicId: topic.id, likelihood }];
    },
  );
  return uniqBy(
    orderBy(suggestedLinks, ['likelihood'], ['desc']),
    ({ id, topicId }) => `${id} ${topicId}`,
  );
}

/**
 * Links fresh articles to each other and to stored ones. `stored` needs every other row within
 * `LINK_WINDOW` of a fresh one. No stored article changes its event, and no event leaves a topic.
 */
export function linkArticles(
  stored: readonly StoredRow[],
  fresh: readonly FreshRow[],
  choices?: EditorChoices,
): Links {
  const news = new RecentNews(VOCABULARY);
  const linker = new Linker(news, judgeBy(REGRESSIONS), choices);
  if (fresh.length > 0) for (const row of stored.toSorted(oldestFirst)) linker.restore(row);
  const reports = fresh.map((row) => news.reportOf(row)).sort(oldestFirst);
  for (const report of reports) linker.link(report);
  const topicIds = topicIdsOf(linker.changedEvents);
  return {
    eventIds: new Map(reports.map(({ id, event }) => [id, event.id])),
    topicIds,
    newTopicIds: uniq([...topicIds.values()]).filter((id) => !linker.storedTopics.has(id)),
    merges: topicIdsOf(linker.storedTopics.values()),
    suggestedLinks: openSuggestedLinksOf(linker),
  };
}
