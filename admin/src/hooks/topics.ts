import { useQuery } from '@tanstack/react-query';
import {
  changeTopicContract,
  listTopicsContract,
  similarTopicsContract,
  type Article,
  type Topic,
  type TopicFilter,
} from '@vrelo/core';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import * as z from 'zod';
import { readMemberPage } from '../api/articles';
import { callFunction } from '../api/callFunction';
import type { Cursor } from '../api/documents';
import { readTopic, readTopicPage } from '../api/topics';
import { useEditorAction } from './actions';
import { readFilter } from './listAddress';
import {
  similarFirst,
  useFilterParams,
  usePagedList,
  useSearchedList,
  type PagedList,
  type Pickable,
} from './lists';

const topicList = (filter: TopicFilter): PagedList<Topic> => ({
  key: ['topics', filter],
  read: (after) => readTopicPage(filter, after),
});

export type TopicListing = ReturnType<typeof useTopicListing>;

/** The page of topics that the address describes. */
export function useTopicListing() {
  const { params, ...filtering } = useFilterParams();
  const filter = readFilter(params, listTopicsContract.request);
  return { ...filtering, ...usePagedList(topicList(filter)), filter };
}

/** Until something is typed, the topics that are like `id` come first. */
export function useTopicSearch(id?: string) {
  return useSearchedList<Pickable<Topic>>((query) =>
    id && !query
      ? similarFirst(topicList({}), id, () => callFunction(similarTopicsContract, { id }))
      : topicList({ query }),
  );
}

const openedFromSchema = z.object({ listSearch: z.string() }).catch({ listSearch: '' });

/** The filters and the page of the list that this topic was opened from, kept in the history. */
export function useOpenedFrom() {
  return openedFromSchema.parse(useLocation().state);
}

export function useTopicById(id: string) {
  return useQuery({ queryKey: ['topics', id], queryFn: () => readTopic(id) });
}

export type Member = Article & { leadsEvent: boolean };

/** Each event's reports stand together, under its newest. */
export function useTopicMembers(topicId: string) {
  async function read(after: Cursor | null) {
    const { rows, next } = await readMemberPage('topicId', topicId, after);
    const members = uniqBy(rows, ({ eventId }) => eventId).flatMap((newest) =>
      rows
        .filter(({ eventId }) => eventId === newest.eventId)
        .map((report): Member => ({ ...report, leadsEvent: report === newest })),
    );
    return { rows: members, next };
  }
  return usePagedList({ key: ['articles', { topicId }], read });
}

export function useTopicChange({ inDialog }: { inDialog: boolean }) {
  const { t } = useTranslation('topics');
  return useEditorAction(changeTopicContract, {
    changes: ['topics', 'articles', 'desk', 'suggestions'],
    success: ({ goneCount: count }, { action }) =>
      count ? `${t(`done.${action}`)} ${t('leftOut', { count })}` : t(`done.${action}`),
    inDialog,
  });
}
