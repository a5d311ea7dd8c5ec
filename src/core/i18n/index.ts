export { deviceLocale, firstWeekday, useDeviceLocale } from './device-locale';
export type { Formats } from './formats';
export type { Locale } from './locale';
export type { MessageKey, Phrase, PlainKey, Translate } from './translator';
export { LocaleProvider, useFormat, useLocale, useT } from './use-locale';
