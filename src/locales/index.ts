import { de } from './de';
import { en } from './en';
import type { Messages } from './messages';
import { pl } from './pl';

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
  es: () => en,
  fr: () => en,
  it: () => en,
  nl: () => en,
  nb: () => en,
  pl: () => pl,
  pt: () => en,
  fi: () => en,
  sv: () => en,
};
