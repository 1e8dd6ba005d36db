import type { Article, ListedArticle } from '@vrelo/core';
import { Merge, Split } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventChange, useEventReports } from '../../hooks/articles';
import { useChoice } from '../../hooks/lists';
import { EventPicker } from '../topics/Pickers';
import { Button, ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Dialog } from '../ui/Dialog';
import { FormDialog } from '../ui/FormDialog';
import { Loaded } from '../ui/Loaded';
import { Pager } from '../ui/Pager';
import { ArticleLine } from './ArticleLine';

interface EventDialogProps {
  /** Any report of the event. */
  article: Article;
  onClose: () => void;
}

export function EventDialog({ article, onClose }: EventDialogProps) {
  const { t } = useTranslation('articles', { keyPrefix: 'event' });
  const { query, pager } = useEventReports(article.eventId);
  const change = useEventChange();
  const [isJoining, setJoining] = useState(false);
  if (isJoining) return <JoinDialog article={article} onClose={onClose} />;

  const partButton = (articleId: string) => (
    <Button
      variant="plain"
      icon={Split}
      disabled={change.isPending}
      onClick={() => change.mutate({ action: 'part', articleId })}
      className="-mr-4"
    >
      {t('part')}
    </Button>
  );
  return (
    <Dialog title={t('title')} isWide onClose={onClose}>
      <div className="flex flex-wrap items-center gap-x-6 gap-y-3">
        <p className="grow basis-72 text-muted">{t('hint')}</p>
        <ButtonRow>
          <Button variant="secondary" icon={Merge} onClick={() => setJoining(true)}>
            {t('join.title')}
          </Button>
        </ButtonRow>
      </div>
      {change.problem && <Callout tone="bad">{change.problem}</Callout>}
      <div className="-mx-4 !-mb-4 border-t sm:-mx-6 sm:!-mb-6">
        <Loaded query={query} skeletonRows={article.eventSourceIds.length}>
          {({ rows }) => (
            <ul className="divide-y">
              {rows.map((report) => (
                <li
                  key={report.id}
                  className="flex items-center justify-between gap-2 px-4 py-3 sm:px-6"
                >
                  <ArticleLine article={report} />
                  {(rows.length > 1 || pager.page > 1) && partButton(report.id)}
                </li>
              ))}
            </ul>
          )}
        </Loaded>
        <Pager {...pager} />
      </div>
    </Dialog>
  );
}

function JoinDialog({ article: { eventId: id, title }, onClose }: EventDialogProps) {
  const { t } = useTranslation('articles', { keyPrefix: 'event.join' });
  const choice = useChoice<ListedArticle>(t('choose'));
  const change = useEventChange();

  function join() {
    const intoId = choice.submit()?.eventId;
    if (intoId) change.mutate({ action: 'join', id, intoId }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('title')}
      submitLabel={t('submit')}
      isWide
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={join}
      onClose={onClose}
    >
      <p className="break-words text-muted">{t('hint', { title })}</p>
      <EventPicker {...choice.picker} eventId={id} />
    </FormDialog>
  );
}
