import { zodResolver } from '@hookform/resolvers/zod';
import { topicFormSchema, type Topic } from '@vrelo/core';
import { ListPlus, Merge, Pencil } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useArticleChoice } from '../../hooks/articles';
import { useChoice } from '../../hooks/lists';
import { useTopicChange } from '../../hooks/topics';
import { FormDialog } from '../ui/FormDialog';
import { TitleField } from './NewTopicDialog';
import { ArticlePicker, TopicPicker } from './Pickers';

export const TOPIC_TASKS = [
  { kind: 'rename', icon: Pencil },
  { kind: 'merge', icon: Merge },
  { kind: 'add', icon: ListPlus },
] as const;

export interface TopicTask {
  kind: (typeof TOPIC_TASKS)[number]['kind'];
  topic: Topic;
}

interface TopicDialogProps {
  topic: Topic;
  onClose: () => void;
}

const DIALOGS = { add: AddArticlesDialog, rename: RenameDialog, merge: MergeDialog };

export function TopicTaskDialog({ kind, ...dialog }: TopicTask & TopicDialogProps) {
  const TaskDialog = DIALOGS[kind];
  return <TaskDialog {...dialog} />;
}

function AddArticlesDialog({ topic: { id }, onClose }: TopicDialogProps) {
  const { t } = useTranslation('topics');
  const choice = useArticleChoice();
  const change = useTopicChange({ inDialog: true });

  function add() {
    const articleIds = choice.submit();
    if (articleIds) change.mutate({ action: 'add', id, articleIds }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('add.action')}
      submitLabel={t('add.submit')}
      isWide
      isDirty={choice.picker.value.length > 0}
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={add}
      onClose={onClose}
    >
      <ArticlePicker {...choice.picker} intoId={id} />
    </FormDialog>
  );
}

function RenameDialog({ topic: { id, title }, onClose }: TopicDialogProps) {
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

function MergeDialog({ topic: { id, title }, onClose }: TopicDialogProps) {
  const { t } = useTranslation('topics');
  const choice = useChoice<Topic>(t('chooseTopic'));
  const change = useTopicChange({ inDialog: true });

  function merge() {
    const intoId = choice.submit()?.id;
    if (intoId) change.mutate({ action: 'merge', id, intoId }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('merge.title')}
      submitLabel={t('merge.action')}
      isWide
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={merge}
      onClose={onClose}
    >
      <p className="break-words text-muted">{t('merge.hint', { title })}</p>
      <TopicPicker {...choice.picker} mergedId={id} />
    </FormDialog>
  );
}
