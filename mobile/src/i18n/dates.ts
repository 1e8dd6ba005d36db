// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

export * from '@vrelo/core/dates';
