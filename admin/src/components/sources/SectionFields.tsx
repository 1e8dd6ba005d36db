import { CATEGORIES, SECTIONS_PER_SOURCE } from '@vrelo/core';
import { Trash2 } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldFault } from '../../hooks/actions';
import type { SourceForm } from '../../hooks/sources';
import { IconButton } from '../ui/Button';
import { SelectField, TextField } from '../ui/Field';
import { FieldRows } from './FieldRows';

interface SectionFieldsProps {
  form: SourceForm;
}

export function SectionFields({ form }: SectionFieldsProps) {
  const { t } = useTranslation(['sources', 'common']);
  const faultOf = useFieldFault();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sections' });
  return (
    <FieldRows
      legend={t('form.sections')}
      hint={t('form.sectionsHint')}
      addLabel={t('form.addSection')}
      isFull={fields.length >= SECTIONS_PER_SOURCE}
      onAdd={() => append({ section: '', category: 'other' })}
    >
      {fields.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-3">
          <TextField
            {...form.register(`sections.${index}.section`)}
            autoComplete="off"
            label={t('form.mappedSection', { number: index + 1 })}
            error={faultOf(form.formState.errors.sections?.[index]?.section)}
            className="flex-[2]"
          />
          <SelectField
            {...form.register(`sections.${index}.category`)}
            label={t('form.mappedCategory', { number: index + 1 })}
            className="flex-[3]"
          >
            {CATEGORIES.map((category) => (
              <option key={category} value={category}>
                {t(`common:category.${category}`)}
              </option>
            ))}
          </SelectField>
          <div className="-ml-2 mt-[1.625rem]">
            <IconButton
              icon={Trash2}
              label={t('form.removeSection', { number: index + 1 })}
              onClick={() => remove(index)}
            />
          </div>
        </div>
      ))}
    </FieldRows>
  );
}
