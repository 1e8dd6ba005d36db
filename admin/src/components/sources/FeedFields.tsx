import {
  FEED_ENCODINGS,
  FEEDS_PER_SOURCE,
  sourceFormSchema,
  testFeedContract,
  type FeedToTest,
} from '@vrelo/core';
import { FlaskConical, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/actions';
import { BLANK_FEED, type SourceForm } from '../../hooks/sources';
import { Button, IconButton } from '../ui/Button';
import { SelectField, TextField } from '../ui/Field';
import { FeedTrialDialog } from './FeedTrialDialog';
import { FieldRows } from './FieldRows';

interface FeedFieldsProps {
  form: SourceForm;
  sourceId: string | null;
}

export function FeedFields({ form, sourceId }: FeedFieldsProps) {
  const { t } = useTranslation('sources');
  const faultOf = useFieldFault();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'feeds' });
  const [tested, setTested] = useState<{ index: number; feed: FeedToTest }>();
  const errors = form.formState.errors.feeds;

  /** With no address of its own, the row tests the home page, which finds the portal's feeds. */
  function test(index: number) {
    const homeUrl = sourceFormSchema.shape.homeUrl.safeParse(form.getValues('homeUrl')).data;
    const typed = form.getValues(`feeds.${index}`);
    const request = { ...typed, url: typed.url.trim() || homeUrl, sourceId, homeUrl };
    const feed = testFeedContract.request.safeParse(request).data;
    if (feed) setTested({ index, feed });
    else void form.trigger(`feeds.${index}`, { shouldFocus: true });
  }

  function fillIn(index: number, url: string) {
    form.setValue(`feeds.${index}.url`, url, { shouldDirty: true, shouldValidate: true });
    setTested(undefined);
  }

  return (
    <FieldRows
      legend={t('form.feeds')}
      hint={t('form.feedsHint')}
      addLabel={t('form.addFeed')}
      isFull={fields.length >= FEEDS_PER_SOURCE}
      onAdd={() => append(BLANK_FEED)}
    >
      {fields.map(({ id }, index) => (
        <div key={id} className="flex flex-wrap items-start gap-3 border-b pb-4">
          <TextField
            {...form.register(`feeds.${index}.url`)}
            type="url"
            label={t('form.feedUrl', { number: index + 1 })}
            placeholder="www.portal.ba/rss"
            error={faultOf(errors?.[index]?.url)}
            className="w-full"
          />
          <TextField
            {...form.register(`feeds.${index}.section`)}
            autoComplete="off"
            label={t('form.section')}
            error={faultOf(errors?.[index]?.section)}
            className="flex-[1_1_6rem]"
          />
          <SelectField
            {...form.register(`feeds.${index}.encoding`)}
            label={t('form.encoding')}
            className="flex-[1_1_8rem]"
          >
            <option value="">{t('form.declaredEncoding')}</option>
            {FEED_ENCODINGS.map((encoding) => (
              <option key={encoding}>{encoding}</option>
            ))}
          </SelectField>
          <div className="flex gap-1 max-sm:w-full sm:mt-[1.625rem]">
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
      {tested && (
        <FeedTrialDialog
          feed={tested.feed}
          onChoose={(url) => fillIn(tested.index, url)}
          onClose={() => setTested(undefined)}
        />
      )}
    </FieldRows>
  );
}
