import { QUERY_MAX_LENGTH, tidyQuery } from '@vrelo/core';
import { Search, SearchX } from 'lucide-react';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from './Button';
import { TextField } from './Field';
import { Notice } from './Notice';

export function FilterRow({ children }: PropsWithChildren) {
  return (
    <div role="search" className="flex flex-wrap gap-3 border-b p-4 sm:px-6">
      {children}
    </div>
  );
}

const PAUSE_MS = 300;

interface SearchFieldProps {
  label: string;
  query: string;
  onSearch: (query: string) => void;
  className?: string;
}

/** Searches when the typing pauses, and follows a `query` that changes by other means. */
export function SearchField({ label, query, onSearch, className }: SearchFieldProps) {
  const [typed, setTyped] = useState(query);
  const [lastQuery, setLastQuery] = useState(query);
  if (query !== lastQuery) {
    setLastQuery(query);
    if (query !== tidyQuery(typed)) setTyped(query);
  }

  const searchSoon = useDebouncedCallback(() => {
    if (tidyQuery(typed) !== query) onSearch(tidyQuery(typed));
  }, PAUSE_MS);

  function type(text: string) {
    setTyped(text);
    searchSoon();
  }

  return (
    <TextField
      type="search"
      icon={Search}
      label={label}
      isLabelHidden
      placeholder={label}
      maxLength={QUERY_MAX_LENGTH}
      value={typed}
      onChange={(event) => type(event.target.value)}
      className={className}
    />
  );
}

interface NoMatchProps {
  onClear: () => void;
}

export function NoMatch({ onClear }: NoMatchProps) {
  const { t } = useTranslation('common', { keyPrefix: 'noMatch' });
  return (
    <Notice icon={SearchX} title={t('title')} hint={t('hint')}>
      <Button variant="secondary" onClick={onClear}>
        {t('action')}
      </Button>
    </Notice>
  );
}
