import { CHOSEN_ARTICLES_LIMIT, type ListedArticle, type Topic } from '@vrelo/core';
import { Layers, Plus, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoice } from '../../hooks/lists';
import { useTopicChange } from '../../hooks/topics';
import { clearChosen, useChosenArticles } from '../../store/chosenArticles';
import { NewTopicDialog } from '../topics/NewTopicDialog';
import { TopicPicker } from '../topics/Pickers';
import { Button, IconButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormDialog } from '../ui/FormDialog';

export function ChosenBar() {
  const { t } = useTranslation('articles', { keyPrefix: 'chosen' });
  const articles = useChosenArticles();
  const [open, setOpen] = useState<'create' | 'add' | null>(null);
  if (articles.length === 0) return null;

  const areTooMany = articles.length > CHOSEN_ARTICLES_LIMIT;
  const onClose = () => setOpen(null);

  function onDone() {
    onClose();
    clearChosen();
  }

  return (
    <section
      aria-label={t('label')}
      className="sticky bottom-4 mx-auto flex max-w-2xl flex-wrap items-center justify-between gap-2 rounded-xl border border-accent bg-card p-2 shadow-2xl"
    >
      <div className="flex items-center gap-1">
        <IconButton icon={X} label={t('clear')} onClick={clearChosen} />
        <p role="status" className="font-semibold">
          {t('count', { count: articles.length })}
          {areTooMany && (
            <span className="block text-xs text-bad">
              {t('tooMany', { limit: CHOSEN_ARTICLES_LIMIT })}
            </span>
          )}
        </p>
      </div>
      <div className="flex gap-2 max-sm:grow max-sm:*:grow max-sm:*:px-2">
        <Button
          variant="secondary"
          icon={Layers}
          disabled={areTooMany}
          onClick={() => setOpen('add')}
        >
          {t('add')}
        </Button>
        <Button icon={Plus} disabled={areTooMany} onClick={() => setOpen('create')}>
          {t('create')}
        </Button>
      </div>
      {open === 'create' && <NewTopicDialog {...{ articles, onDone, onClose }} />}
      {open === 'add' && <AddToTopicDialog {...{ articles, onDone, onClose }} />}
    </section>
  );
}

interface AddToTopicDialogProps {
  articles: ListedArticle[];
  onDone: () => void;
  onClose: () => void;
}

function AddToTopicDialog({ articles, onDone, onClose }: AddToTopicDialogProps) {
  const { t } = useTranslation(['articles', 'topics']);
  const choice = useChoice<Topic>(t('topics:chooseTopic'));
  const change = useTopicChange({ inDialog: true });
  const moving = articles.filter(({ topicId }) => topicId && topicId !== choice.picker.value?.id);

  function add() {
    const id = choice.submit()?.id;
    const articleIds = articles.map((article) => article.id);
    if (id) change.mutate({ action: 'add', id, articleIds }, { onSuccess: onDone });
  }

  return (
    <FormDialog
      title={t('chosen.addTitle', { count: articles.length })}
      submitLabel={t('topics:add.submit')}
      problem={choice.problem ?? change.problem}
      isWide
      isBusy={change.isPending}
      onSubmit={add}
      onClose={onClose}
    >
      <TopicPicker {...choice.picker} />
      {moving.length > 0 && (
        <Callout tone="accent">{t('chosen.moving', { count: moving.length })}</Callout>
      )}
    </FormDialog>
  );
}
