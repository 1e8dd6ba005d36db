import type { SourceDetails } from '@vrelo/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SourceProfile } from '../../api/sources';
import { useFieldFault } from '../../hooks/actions';
import { useSourceChange, useSourceForm } from '../../hooks/sources';
import { FormDialog } from '../ui/FormDialog';
import { TextField } from '../ui/Field';
import { FeedFields } from './FeedFields';
import { LogoField } from './LogoField';

interface SourceDialogProps {
  /** Null adds one. */
  source: SourceProfile | null;
  onClose: () => void;
}

export function SourceDialog({ source, onClose }: SourceDialogProps) {
  const { t } = useTranslation(['sources', 'common']);
  const form = useSourceForm(source);
  const { errors, isDirty } = form.formState;
  const faultOf = useFieldFault();
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const change = useSourceChange({ name, inDialog: true });

  const save = (details: SourceDetails) =>
    change.mutate(
      source ? { action: 'edit', id: source.id, details } : { action: 'add', details },
      { onSuccess: onClose },
    );

  return (
    <FormDialog
      title={source ? t('edit', { name: source.name }) : t('add')}
      submitLabel={t('common:save')}
      isWide
      isDirty={isDirty}
      isBusy={change.isPending}
      problem={change.problem}
      onSubmit={form.handleSubmit(save)}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-2">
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
      </div>
      <LogoField form={form} foundUrl={source?.hasChosenLogo ? undefined : source?.logoUrl} />
      <FeedFields form={form} sourceId={source?.id ?? null} />
    </FormDialog>
  );
}
