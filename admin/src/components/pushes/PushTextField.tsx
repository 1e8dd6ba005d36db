import { PUSH_TEXT_MAX_LENGTH, pushTextSchema } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Field } from '../ui/Field';

interface PushTextFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function PushTextField({ text, onChange }: PushTextFieldProps) {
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
