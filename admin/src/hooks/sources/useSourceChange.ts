import { changeSourceContract } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../useEditorAction';

export function useSourceChange({ name, inDialog }: { name: string; inDialog: boolean }) {
  const { t } = useTranslation('sources');
  return useEditorAction(changeSourceContract, {
    success: (_, { action }) => t(`done.${action}`, { name }),
    inDialog,
  });
}
