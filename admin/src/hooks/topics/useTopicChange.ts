import { changeTopicContract } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../useEditorAction';

export function useTopicChange({ inDialog }: { inDialog: boolean }) {
  const { t } = useTranslation('topics');
  return useEditorAction(changeTopicContract, {
    success: (_, { action }) => t(`done.${action}`),
    inDialog,
  });
}
