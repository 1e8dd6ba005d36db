import type { Language } from './account';

/** The same keys as the English, and for each plural the form that Bosnian uses for 2 to 4. */
type Bosnian<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Bosnian<English[Key]>;
} & {
  [Key in keyof English as Key extends `${infer Stem}_one` ? `${Stem}_few` : never]: string;
};

/** Declares a subject's strings, so that a missing translation fails to compile. */
export function inBothLanguages<const English>(strings: {
  en: English;
  bs: NoInfer<Bosnian<English>>;
}) {
  return strings;
}

export const CATEGORY_NAMES = inBothLanguages({
  en: {
    politics: 'Politics',
    bih: 'BiH',
    world: 'World',
    sport: 'Sport',
    entertainment: 'Entertainment',
    crime: 'Crime',
    economy: 'Economy',
    other: 'Other',
  },
  bs: {
    politics: 'Politika',
    bih: 'BiH',
    world: 'Svijet',
    sport: 'Sport',
    entertainment: 'Zabava',
    crime: 'Crna hronika',
    economy: 'Ekonomija',
    other: 'Ostalo',
  },
});

/** Readers abroad have German or Swedish phones, so only an English device gets English. */
export function languageForDevice(languageCode: string | null): Language {
  return languageCode === 'en' ? 'en' : 'bs';
}

/** Regroups subjects' strings as i18next takes them: by language, then by subject. */
export function byLanguage(subjects: Record<string, Record<Language, object>>) {
  const stringsIn = (language: Language) =>
    Object.fromEntries(Object.entries(subjects).map(([name, both]) => [name, both[language]]));
  return { bs: stringsIn('bs'), en: stringsIn('en') };
}
