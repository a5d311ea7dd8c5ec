import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fi } from './fi';
import { fr } from './fr';
import { it } from './it';
import type { Messages } from './messages';
import { nb } from './nb';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { sv } from './sv';

export const LANGUAGES = [
  'en',
  'de',
  'es',
  'fr',
  'it',
  'nl',
  'nb',
  'pl',
  'pt',
  'fi',
  'sv',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  pt: 'Português',
  fi: 'Suomi',
  sv: 'Svenska',
};

/** Functions, so that inline requires evaluate only the language in use. */
export const MESSAGES: Readonly<Record<Language, () => Messages>> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  it: () => it,
  nl: () => nl,
  nb: () => nb,
  pl: () => pl,
  pt: () => pt,
  fi: () => fi,
  sv: () => sv,
};
