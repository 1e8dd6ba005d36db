import { zodResolver } from '@hookform/resolvers/zod';
import { topicFormSchema } from '@vrelo/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTopicChange } from '../../hooks/topics/useTopicChange';
import { FormDialog } from '../ui/FormDialog';
import { TitleField } from './TitleField';
import type { TopicDialogProps } from './topicTask';

export function RenameDialog({ topic: { id, title }, onClose }: TopicDialogProps) {
  const { t } = useTranslation(['topics', 'common']);
  const form = useForm({ resolver: zodResolver(topicFormSchema), defaultValues: { title } });
  const change = useTopicChange({ inDialog: true });
  return (
    <FormDialog
      title={t('rename.title')}
      submitLabel={t('common:save')}
      isDirty={form.formState.isDirty}
      isBusy={change.isPending}
      problem={change.problem}
      onSubmit={form.handleSubmit((typed) =>
        change.mutate({ action: 'rename', id, ...typed }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <TitleField form={form} />
    </FormDialog>
  );
}
