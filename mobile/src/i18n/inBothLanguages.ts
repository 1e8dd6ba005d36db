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
