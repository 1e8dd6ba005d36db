import { fieldFaultSchema } from '@vrelo/core';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Words the error of a field that one of core's form schemas checks. */
export function useFieldFault() {
  const { t } = useTranslation('fieldFaults');
  return (error: FieldError | undefined) =>
    error && t(fieldFaultSchema.catch('required').parse(error.message));
}
