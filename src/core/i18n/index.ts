export { deviceLocale, firstWeekday, useDeviceLocale } from './device-locale';
export type { Locale } from './locale';
export type { Phrase, PlainKey, Translate } from './translator';
export { LocaleProvider, useFormat, useLocale, useT } from './use-locale';
