import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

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
