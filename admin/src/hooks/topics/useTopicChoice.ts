import type { Topic } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The state of a `TopicPicker`. No choice is a `problem` once it is submitted. */
export function useTopicChoice() {
  const { t } = useTranslation('topics');
  const [value, setValue] = useState<Topic | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);

  function submit(): string | null {
    setSubmitted(true);
    return value?.id ?? null;
  }

  const problem = wasSubmitted && !value ? t('chooseTopic') : null;
  return { picker: { value, onChange: setValue }, problem, submit };
}
