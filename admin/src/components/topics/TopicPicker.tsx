import type { Topic } from '@vrelo/core';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicListing } from '../../hooks/topics/useTopicListing';
import { Moment } from '../ui/Moment';
import { PickList } from './PickList';

interface TopicPickerProps {
  value: Topic | null;
  onChange: (topic: Topic) => void;
  /** A topic that cannot be chosen. */
  exceptId?: string;
}

export function TopicPicker({ value, onChange, exceptId }: TopicPickerProps) {
  const { t } = useTranslation(['topics', 'common']);
  const name = useId();
  const [query, setQuery] = useState('');
  return (
    <>
      <PickList
        search={{ label: t('search'), query, onSearch: setQuery }}
        listing={useTopicListing({ query })}
        inputOf={(topic) => ({
          type: 'radio',
          name,
          checked: topic.id === value?.id,
          disabled: topic.id === exceptId,
          onChange: () => onChange(topic),
        })}
        detailsOf={({ id, status, articleCount, lastArticleAt }) => (
          <>
            {t(id === exceptId ? 'thisTopic' : `status.${status}`)} ·{' '}
            {t('common:articleCount', { count: articleCount })} · <Moment time={lastArticleAt} />
          </>
        )}
      />
      {value && <p className="break-words font-semibold">{t('chosen', { choice: value.title })}</p>}
    </>
  );
}
