import { FEEDS_PER_SOURCE, testFeedContract, type FeedToTest } from '@vrelo/core';
import { FlaskConical, Plus, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/actions';
import { BLANK_FEED, type SourceForm } from '../../hooks/sources';
import { Button, IconButton } from '../ui/Button';
import { TextField } from '../ui/Field';
import { FeedTrialDialog } from './FeedTrialDialog';

interface FeedFieldsProps {
  form: SourceForm;
  sourceId: string | null;
}

export function FeedFields({ form, sourceId }: FeedFieldsProps) {
  const { t } = useTranslation('sources');
  const faultOf = useFieldFault();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'feeds' });
  const [tested, setTested] = useState<FeedToTest>();
  const errors = form.formState.errors.feeds;

  function test(index: number) {
    void form.trigger(`feeds.${index}`, { shouldFocus: true });
    setTested(
      testFeedContract.request.safeParse({ ...form.getValues(`feeds.${index}`), sourceId }).data,
    );
  }

  return (
    <fieldset className="min-w-0 space-y-3 rounded-lg border px-4 pb-2">
      <legend className="px-1 font-bold">{t('form.feeds')}</legend>
      <p className="text-xs text-muted">{t('form.feedsHint')}</p>
      {fields.map(({ id }, index) => (
        <div key={id} className="flex flex-wrap items-start gap-3">
          <TextField
            {...form.register(`feeds.${index}.url`)}
            type="url"
            label={t('form.feedUrl', { number: index + 1 })}
            placeholder="www.portal.ba/rss"
            error={faultOf(errors?.[index]?.url)}
            className="flex-[6_1_14rem]"
          />
          <TextField
            {...form.register(`feeds.${index}.section`)}
            autoComplete="off"
            label={t('form.section')}
            error={faultOf(errors?.[index]?.section)}
            className="flex-[1_1_5rem]"
          />
          <div className="flex gap-1 max-sm:w-full max-sm:border-b max-sm:pb-4 sm:mt-[1.625rem]">
            <Button variant="secondary" icon={FlaskConical} onClick={() => test(index)}>
              {t('trial.action')}
            </Button>
            {fields.length > 1 && (
              <IconButton
                icon={Trash2}
                label={t('form.removeFeed', { number: index + 1 })}
                onClick={() => remove(index)}
              />
            )}
          </div>
        </div>
      ))}
      <Button
        variant="plain"
        icon={Plus}
        disabled={fields.length >= FEEDS_PER_SOURCE}
        onClick={() => append(BLANK_FEED)}
        className="-ml-2"
      >
        {t('form.addFeed')}
      </Button>
      {tested && <FeedTrialDialog feed={tested} onClose={() => setTested(undefined)} />}
    </fieldset>
  );
}
