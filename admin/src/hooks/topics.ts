import { useQuery } from '@tanstack/react-query';
import { changeTopicContract, listTopicsContract, type Topic, type TopicFilter } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cursor } from '../api/documents';
import { readMemberPage, readTopic, readTopicPage } from '../api/topics';
import { useEditorAction } from './actions';
import { useFilterParams, usePagedRows } from './lists';

const { shape } = listTopicsContract.request;

export function useTopicFilter() {
  const { params, setFilter, clearFilters } = useFilterParams();
  const filter = {
    query: shape.query.safeParse(params.get('query')).data ?? '',
    status: shape.status.safeParse(params.get('status')).data ?? null,
  };
  return { filter, setFilter, clearFilters };
}

export function useTopicListing(filter: Omit<TopicFilter, 'after'>) {
  return usePagedRows(['topics', filter], (after: TopicFilter['after']) =>
    readTopicPage({ ...filter, after }),
  );
}

export function useTopicById(id: string) {
  return useQuery({ queryKey: ['topic', id], queryFn: () => readTopic(id) });
}

export function useTopicMembers(id: string) {
  return usePagedRows(['members', id], (after: Cursor | null) => readMemberPage(id, after));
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
    success: (_, { action }) => t(`done.${action}`),
    inDialog,
  });
}
