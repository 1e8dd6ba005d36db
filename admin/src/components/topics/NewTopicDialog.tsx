import { zodResolver } from '@hookform/resolvers/zod';
import { topicFormSchema, type ListedArticle } from '@vrelo/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/actions';
import { useArticleChoice } from '../../hooks/articles';
import { useTopicChange } from '../../hooks/topics';
import { TextField } from '../ui/Field';
import { FormDialog } from '../ui/FormDialog';
import { ArticlePicker } from './Pickers';

interface NewTopicDialogProps {
  /** Those that are chosen to begin with. */
  articles: ListedArticle[];
  onDone: (created: { topicId: string }) => void;
  onClose: () => void;
}

export function NewTopicDialog({ articles, onDone, onClose }: NewTopicDialogProps) {
  const { t } = useTranslation('topics');
  const form = useForm({ resolver: zodResolver(topicFormSchema), defaultValues: { title: '' } });
  const choice = useArticleChoice(articles);
  const change = useTopicChange({ inDialog: true });

  function create({ title }: { title: string }) {
    const articleIds = choice.submit();
    if (articleIds) change.mutate({ action: 'create', title, articleIds }, { onSuccess: onDone });
  }

  return (
    <FormDialog
      title={t('create.action')}
      submitLabel={t('create.submit')}
      isWide
      isDirty={form.formState.isDirty || choice.picker.value.length > articles.length}
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={form.handleSubmit(create)}
      onClose={onClose}
    >
      <TitleField form={form} />
      <ArticlePicker {...choice.picker} />
    </FormDialog>
  );
}

interface TitleFieldProps {
  form: UseFormReturn<{ title: string }>;
}

export function TitleField({ form }: TitleFieldProps) {
  const { t } = useTranslation('topics');
  const faultOf = useFieldFault();
  return (
    <TextField
      {...form.register('title')}
      autoComplete="off"
      label={t('title')}
      hint={t('titleHint')}
      error={faultOf(form.formState.errors.title)}
    />
  );
}
