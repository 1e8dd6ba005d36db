import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/useFieldFault';
import { TextField } from '../ui/TextField';

interface TitleFieldProps {
  form: UseFormReturn<{ title: string }>;
}

export function TitleField({ form }: TitleFieldProps) {
  const { t } = useTranslation('topics');
  const faultOf = useFieldFault();
  return (
    <TextField
      {...form.register('title')}
      autoComplete="off"
      label={t('title')}
      hint={t('titleHint')}
      error={faultOf(form.formState.errors.title)}
    />
  );
}
