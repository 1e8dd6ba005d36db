import {
  BREAKING_WINDOW,
  HOUR,
  MINUTE,
  PUSH_TEXT_MAX_LENGTH,
  pushTextSchema,
  type Article,
} from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushAudience, usePushSending } from '../../hooks/pushes';
import { useNow } from '../../hooks/time';
import { ArticleLine } from '../articles/ArticleLine';
import { Callout } from '../ui/Callout';
import { Field } from '../ui/Field';
import { FormDialog } from '../ui/FormDialog';
import { Checkbox } from '../ui/Toggles';
import { Audience, countedWith } from './Audience';
import { PushResult } from './PushResult';

interface PushDialogProps {
  article: Article;
  marksBreaking: boolean;
  onClose: () => void;
}

export function PushDialog({ article, marksBreaking, onClose }: PushDialogProps) {
  const { t } = useTranslation('pushes', { keyPrefix: 'dialog' });
  const { audience, obstacle } = usePushAudience(article.id, marksBreaking);
  const sending = usePushSending({ articleId: article.id, marksBreaking, onClose });
  const [text, setText] = useState(article.title);
  const [isTicked, setTicked] = useState(true);
  const [includesUnconfirmed, setIncludesUnconfirmed] = useState(false);
  const missesBanner = useNow(MINUTE) - article.publishedAt >= BREAKING_WINDOW;
  if (sending.result) return <PushResult push={sending.result} onClose={onClose} />;

  const isWanted = isTicked && !obstacle;
  const counted = audience.data && countedWith(audience.data, includesUnconfirmed);
  const sends = isWanted && counted?.recipients !== 0;
  const markLabel = t(sends ? 'markAndSend' : 'mark');

  function submit() {
    if (!sends) sending.submit(null);
    else if (pushTextSchema.safeParse(text).success)
      sending.submit({ articleId: article.id, text, includesUnconfirmed });
  }

  return (
    <FormDialog
      title={t(marksBreaking ? 'mark' : 'sendPush')}
      submitLabel={marksBreaking ? markLabel : t('send')}
      isBlocked={!marksBreaking && !sends}
      isBusy={sending.isBusy}
      isDirty={text !== article.title}
      problem={sending.problem}
      onSubmit={submit}
      onClose={onClose}
    >
      <ArticleLine article={{ ...article, isBreaking: article.isBreaking || sending.isMarked }} />
      {(marksBreaking || article.isBreaking) && missesBanner && (
        <Callout tone="accent">{t('missesBanner', { hours: BREAKING_WINDOW / HOUR })}</Callout>
      )}
      {obstacle && <Callout tone="caution">{obstacle}</Callout>}
      {marksBreaking && !obstacle && (
        <Checkbox label={t('sendPush')} checked={isTicked} onChange={() => setTicked(!isTicked)} />
      )}
      {isWanted && <PushTextField text={text} onChange={setText} />}
      {isWanted && (
        <Audience
          audience={audience}
          includesUnconfirmed={includesUnconfirmed}
          onInclude={setIncludesUnconfirmed}
        />
      )}
      {sending.isMarked && sending.problem && <Callout tone="good">{t('marked')}</Callout>}
    </FormDialog>
  );
}

interface PushTextFieldProps {
  text: string;
  onChange: (text: string) => void;
}

function PushTextField({ text, onChange }: PushTextFieldProps) {
  const { t } = useTranslation('pushes', { keyPrefix: 'text' });
  const size = { length: text.trim().length, limit: PUSH_TEXT_MAX_LENGTH };
  const fault = size.length === 0 ? t('required') : t('tooLong', size);
  return (
    <Field
      label={t('label')}
      hint={t('hint', size)}
      error={pushTextSchema.safeParse(text).success ? undefined : fault}
    >
      {(control) => (
        <textarea
          {...control}
          rows={3}
          value={text}
          onChange={(event) => onChange(event.target.value)}
          className="control min-h-20 text-base [field-sizing:content]"
        />
      )}
    </Field>
  );
}
