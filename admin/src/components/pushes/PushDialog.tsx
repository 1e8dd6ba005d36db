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
import { Audience } from './Audience';
import { PushResult } from './PushResult';

interface PushDialogProps {
  article: Article;
  marksBreaking: boolean;
  onClose: () => void;
}

export function PushDialog({ article, marksBreaking, onClose }: PushDialogProps) {
  const { t } = useTranslation('pushes', { keyPrefix: 'dialog' });
  const { audience, obstacle } = usePushAudience(article.id, marksBreaking);
  const sending = usePushSending({ articleId: article.id, marksBreaking, onOnlyMarked: onClose });
  const [text, setText] = useState(article.title);
  const [isTicked, setTicked] = useState(true);
  const missesBanner = useNow(MINUTE) - article.publishedAt >= BREAKING_WINDOW;
  if (sending.result) return <PushResult push={sending.result} onClose={onClose} />;

  const sends = isTicked && !obstacle;
  const markLabel = t(sends ? 'markAndSend' : 'mark');

  function submit() {
    if (!sends) sending.submit(null);
    else if (pushTextSchema.safeParse(text).success) sending.submit(text);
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
      {marksBreaking && missesBanner && (
        <Callout tone="accent">{t('missesBanner', { hours: BREAKING_WINDOW / HOUR })}</Callout>
      )}
      {obstacle && <Callout tone="caution">{obstacle}</Callout>}
      {marksBreaking && !obstacle && (
        <Checkbox label={t('sendPush')} checked={isTicked} onChange={() => setTicked(!isTicked)} />
      )}
      {sends && <PushTextField text={text} onChange={setText} />}
      {sends && <Audience audience={audience} />}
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
