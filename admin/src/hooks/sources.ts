import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import {
  changeSourceContract,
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

export const BLANK_FEED = { url: '', section: '' };

export type SourceForm = ReturnType<typeof useSourceForm>;

export function useSourceForm(source: SourceProfile | null) {
  return useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: {
      name: source?.name ?? '',
      homeUrl: source?.homeUrl ?? '',
      logoUrl: source?.hasChosenLogo ? source.logoUrl : '',
      feeds: source?.feeds.map(({ url, section }) => ({ url, section: section ?? '' })) ?? [
        BLANK_FEED,
      ],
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

export function useFeedTrial(feed: FeedToTest) {
  return useQuery({
    queryKey: ['feedTrial', feed],
    queryFn: () => callFunction(testFeedContract, feed),
    // The portal is asked once for each press, and at no other time.
    staleTime: 'static',
    gcTime: 0,
  });
}
