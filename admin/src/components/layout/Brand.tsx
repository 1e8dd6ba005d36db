import mark from '@vrelo/core/mark.svg';
import { useTranslation } from 'react-i18next';

export function Brand() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <img alt="" src={mark} className="size-11 rounded-xl bg-brand" />
      <p>
        <span className="block font-display text-2xl font-bold leading-7 text-paper">
          {t('appName')}
        </span>
        <span className="block text-xs text-sidebar-text">{t('console')}</span>
      </p>
    </div>
  );
}
