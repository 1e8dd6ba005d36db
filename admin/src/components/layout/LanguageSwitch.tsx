import { useTranslation } from 'react-i18next';

const OWN_NAMES = { bs: 'Bosanski', en: 'English' };

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <div
      role="group"
      aria-label={t('language')}
      className="flex rounded-lg border border-sidebar-raised"
    >
      {Object.entries(OWN_NAMES).map(([language, name]) => (
        <button
          key={language}
          type="button"
          lang={language}
          aria-pressed={i18n.language === language}
          onClick={() => void i18n.changeLanguage(language)}
          className="min-h-11 flex-1 rounded-md px-4 font-medium text-sidebar-text outline-paper hover:text-paper aria-pressed:bg-sidebar-raised aria-pressed:font-bold aria-pressed:text-paper"
        >
          {name}
        </button>
      ))}
    </div>
  );
}
