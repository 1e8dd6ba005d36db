import { CHOSEN_ARTICLES_LIMIT, type ListedArticle } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The state of an `ArticlePicker`. A wrong number of articles is a `problem` once it is submitted. */
export function useArticleChoice(initial: ListedArticle[] = []) {
  const { t } = useTranslation('topics');
  const [value, setValue] = useState(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const isValid = value.length > 0 && value.length <= CHOSEN_ARTICLES_LIMIT;

  function submit(): string[] | null {
    setSubmitted(true);
    return isValid ? value.map(({ id }) => id) : null;
  }

  const problem =
    wasSubmitted && !isValid ? t('chooseArticles', { limit: CHOSEN_ARTICLES_LIMIT }) : null;
  return { picker: { value, onChange: setValue }, problem, submit };
}
