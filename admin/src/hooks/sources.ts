import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import {
  changeSourceContract,
  findFeedsContract,
  MINUTE,
  sourceFormSchema,
  testFeedContract,
  type FeedToTest,
} from '@vrelo/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { readAllSources, readSourceProfiles, type SourceProfile } from '../api/sources';
import { useEditorAction } from './actions';

export function useAllSources() {
  return useQuery({ queryKey: ['sources', 'all'], queryFn: readAllSources, staleTime: 5 * MINUTE });
}

export function useSourceProfiles() {
  return useQuery({
    queryKey: ['sources', 'profiles'],
    queryFn: readSourceProfiles,
    refetchInterval: MINUTE,
  });
}

export const BLANK_FEED = { url: '', section: '', encoding: '' };

export type SourceForm = ReturnType<typeof useSourceForm>;

export function useSourceForm(source: SourceProfile | null) {
  const feeds = source?.feeds.map(({ url, section, encoding }) => ({
    url,
    section: section ?? '',
    encoding: encoding ?? '',
  }));
  return useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: {
      name: source?.name ?? '',
      city: source?.city ?? '',
      homeUrl: source?.homeUrl ?? '',
      logoUrl: source?.details.logoUrl ?? '',
      feeds: feeds?.length ? feeds : [BLANK_FEED],
      sections: source?.details.sections ?? [],
    },
  });
}

export function useSourceChange({ name, inDialog }: { name: string; inDialog: boolean }) {
  const { t } = useTranslation('sources');
  return useEditorAction(changeSourceContract, {
    changes: ['sources', 'desk', 'overview'],
    success: (_, { action }) => t(`done.${action}`, { name }),
    inDialog,
  });
}

/** A portal is asked once for each press, and at no other time. */
const ONCE = { staleTime: 'static', gcTime: 0 } as const;

export function useFeedTrial(feed: FeedToTest) {
  return useQuery({
    queryKey: ['feedTrial', feed],
    async queryFn({ client }) {
      const trial = await callFunction(testFeedContract, feed);
      // A saved feed that works again is no longer failing.
      void client.invalidateQueries({ queryKey: ['sources', 'profiles'] });
      return trial;
    },
    ...ONCE,
  });
}

export function useFoundFeeds(homeUrl: string) {
  return useQuery({
    queryKey: ['foundFeeds', homeUrl],
    queryFn: () => callFunction(findFeedsContract, { homeUrl }),
    ...ONCE,
  });
}
