import { zodResolver } from '@hookform/resolvers/zod';
import { sourceFormSchema } from '@vrelo/core';
import { useForm } from 'react-hook-form';
import type { SourceProfile } from '../../api/sources';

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
