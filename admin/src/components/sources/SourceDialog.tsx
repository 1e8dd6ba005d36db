import { isSameSite, otherOwnerOf, siteOf, type Source, type SourceDetails } from '@vrelo/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../../api/sources';
import { useFieldFault } from '../../hooks/actions';
import { useSourceChange, useSourceForm } from '../../hooks/sources';
import { Callout } from '../ui/Callout';
import { FormDialog } from '../ui/FormDialog';
import { TextField } from '../ui/Field';
import { shortAddress } from '../ui/Links';
import { FeedFields } from './FeedFields';
import { LogoField } from './LogoField';
import { SectionFields } from './SectionFields';

interface SourceDialogProps {
  /** Null adds one. */
  source: SourceProfile | null;
  allSources: readonly Source[];
  onClose: () => void;
}

export function SourceDialog({ source, allSources, onClose }: SourceDialogProps) {
  const { t } = useTranslation(['sources', 'common']);
  const form = useSourceForm(source);
  const { errors, isDirty } = form.formState;
  const faultOf = useFieldFault();
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const change = useSourceChange({ name, inDialog: true });
  const [unconfirmed, setUnconfirmed] = useState<SourceDetails | null>(null);

  /** The newly typed feeds that lie on another portal's site, each with that portal's name. */
  function foreignFeedsOf({ homeUrl, feeds }: SourceDetails) {
    const others = allSources.filter(({ id }) => id !== source?.id);
    return feeds
      .filter(({ url }) => !source?.feeds.some((saved) => saved.url === url))
      .flatMap(({ url }) => {
        const owner = otherOwnerOf(url, homeUrl, others);
        const portal = owner?.name ?? siteOf(new URL(url));
        return owner || !isSameSite(url, homeUrl) ? [{ address: shortAddress(url), portal }] : [];
      });
  }

  function save(details: SourceDetails) {
    setUnconfirmed(null);
    change.mutate(
      source
        ? { action: 'edit', id: source.id, base: source.details, details }
        : { action: 'add', details },
      { onSuccess: onClose },
    );
  }

  const warnOrSave = (details: SourceDetails) =>
    foreignFeedsOf(details).length > 0 ? setUnconfirmed(details) : save(details);

  return (
    <FormDialog
      title={source ? t('edit', { name: source.name }) : t('add')}
      submitLabel={t('common:save')}
      isWide
      isDirty={isDirty}
      isBusy={change.isPending}
      problem={change.problem}
      onSubmit={form.handleSubmit(warnOrSave)}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-[3fr_4fr_2fr]">
        <TextField
          {...form.register('name')}
          autoComplete="off"
          label={t('form.name')}
          hint={t('form.nameHint')}
          error={faultOf(errors.name)}
        />
        <TextField
          {...form.register('homeUrl')}
          type="url"
          label={t('form.homeUrl')}
          placeholder="www.portal.ba"
          error={faultOf(errors.homeUrl)}
        />
        <TextField
          {...form.register('city')}
          autoComplete="off"
          label={t('form.city')}
          error={faultOf(errors.city)}
        />
      </div>
      <LogoField form={form} foundUrl={source?.details.logoUrl ? undefined : source?.logoUrl} />
      <FeedFields form={form} sourceId={source?.id ?? null} />
      <SectionFields form={form} />
      {unconfirmed && (
        <FormDialog
          title={t('foreign.title')}
          submitLabel={t('foreign.confirm')}
          onSubmit={() => save(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        >
          {foreignFeedsOf(unconfirmed).map((feed) => (
            <Callout key={feed.address} tone="caution">
              {t('foreign.feed', feed)}
            </Callout>
          ))}
          <p>{t('foreign.hint', { name })}</p>
        </FormDialog>
      )}
    </FormDialog>
  );
}
