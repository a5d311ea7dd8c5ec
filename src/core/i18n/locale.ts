import { type Language, LANGUAGES } from '@/locales';

import { createFormats, type Formats } from './formats';
import { createTranslator, type Translate } from './translator';

/** All that puts things into words, for screens and notifications alike. */
export interface Locale {
  readonly language: Language;
  readonly t: Translate;
  readonly format: Formats;
}

export function createLocale(language: Language, hour12: boolean): Locale {
  const t = createTranslator(language);
  return { language, t, format: createFormats(language, t, hour12) };
}

/** The first of the device's languages that the app speaks. */
export function matchLanguage(
  preferred: readonly { readonly languageCode: string | null }[]
): Language {
  for (const { languageCode: code } of preferred) {
    const wanted = code === 'no' || code === 'nn' ? 'nb' : code;
    const match = LANGUAGES.find((language) => language === wanted);
    if (match) return match;
  }
  return 'en';
}
