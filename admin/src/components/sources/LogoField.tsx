import { sourceFormSchema } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/actions';
import type { SourceForm } from '../../hooks/sources';
import { TextField } from '../ui/Field';

interface LogoFieldProps {
  form: SourceForm;
  /** The logo that ingestion found, shown while the field is empty. */
  foundUrl: string | undefined;
}

/** Shows the picture once the field is left, so that no half-typed address is fetched. */
export function LogoField({ form, foundUrl }: LogoFieldProps) {
  const { t } = useTranslation('sources');
  const faultOf = useFieldFault();
  const typedUrl = () => sourceFormSchema.shape.logoUrl.safeParse(form.getValues('logoUrl')).data;
  const [chosenUrl, setChosenUrl] = useState(typedUrl);
  const url = chosenUrl ?? foundUrl;
  const [brokenUrl, setBrokenUrl] = useState('');
  return (
    <div className="flex items-start gap-3">
      <TextField
        {...form.register('logoUrl', { onBlur: () => setChosenUrl(typedUrl()) })}
        type="url"
        label={t('form.logoUrl')}
        hint={t(chosenUrl === brokenUrl ? 'form.logoBroken' : 'form.logoHint')}
        error={faultOf(form.formState.errors.logoUrl)}
        className="grow"
      />
      {url && url !== brokenUrl && (
        <img
          alt={t('form.logo')}
          src={url}
          referrerPolicy="no-referrer"
          onError={() => setBrokenUrl(url)}
          className="mt-[1.625rem] size-11 shrink-0 rounded-xl border bg-paper object-contain"
        />
      )}
    </div>
  );
}
