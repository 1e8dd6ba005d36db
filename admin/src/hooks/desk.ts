import { useQuery } from '@tanstack/react-query';
import {
  answerSuggestionContract,
  languageSchema,
  listSuggestionsContract,
  MINUTE,
  previewDigestContract,
  readDeskContract,
  readOverviewContract,
  SECOND,
} from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { useEditorAction } from './actions';

export function useDesk() {
  return useQuery({
    queryKey: ['desk'],
    queryFn: () => callFunction(readDeskContract, null),
    refetchInterval: 30 * SECOND,
  });
}

/** While `isHeld`, no reload puts another suggestion under the editor's pointer. */
export function useSuggestions(isHeld: boolean) {
  return useQuery({
    queryKey: ['suggestions'],
    queryFn: () => callFunction(listSuggestionsContract, null),
    refetchInterval: !isHeld && MINUTE,
    refetchOnWindowFocus: false,
  });
}

export function useSuggestionAnswer() {
  const { t } = useTranslation(['desk', 'topics']);
  return useEditorAction(answerSuggestionContract, {
    changes: ({ isAccepted }) =>
      isAccepted ? ['suggestions', 'desk', 'topics', 'articles'] : ['suggestions'],
    success: (_, { kind, isAccepted }) =>
      isAccepted ? t(`topics:done.${kind === 'merge' ? kind : 'add'}`) : t('suggestions.dismissed'),
  });
}

export function useDigestPreview() {
  const language = languageSchema.parse(useTranslation().i18n.language);
  return useQuery({
    queryKey: ['digestPreview', language],
    queryFn: () => callFunction(previewDigestContract, { language }),
    gcTime: 0,
  });
}

export function useOverview() {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => callFunction(readOverviewContract, null),
    refetchInterval: MINUTE,
  });
}
