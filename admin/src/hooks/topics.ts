import { useQuery } from '@tanstack/react-query';
import { changeTopicContract, listTopicsContract, type Topic, type TopicFilter } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readMemberPage, readTopic, readTopicPage } from '../api/topics';
import { useEditorAction } from './actions';
import { readFilter } from './listAddress';
import { useFilterParams, usePagedList, useSearchedList, type PagedList } from './lists';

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

export function useTopicSearch() {
  return useSearchedList((query) => topicList({ query }));
}

export function useTopicById(id: string) {
  return useQuery({ queryKey: ['topics', id], queryFn: () => readTopic(id) });
}

export function useTopicMembers(topicId: string) {
  return usePagedList({
    key: ['articles', { topicId }],
    read: (after) => readMemberPage(topicId, after),
  });
}

/** The state of a `TopicPicker`. No choice is a `problem` once it is submitted. */
export function useTopicChoice() {
  const { t } = useTranslation('topics');
  const [value, setValue] = useState<Topic | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);

  function submit(): string | null {
    setSubmitted(true);
    return value?.id ?? null;
  }

  const problem = wasSubmitted && !value ? t('chooseTopic') : null;
  return { picker: { value, onChange: setValue }, problem, submit };
}

export function useTopicChange({ inDialog }: { inDialog: boolean }) {
  const { t } = useTranslation('topics');
  return useEditorAction(changeTopicContract, {
    changes: ['topics', 'articles', 'desk'],
    success: (_, { action }) => t(`done.${action}`),
    inDialog,
  });
}
