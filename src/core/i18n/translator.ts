import { I18n } from 'i18n-js';
import * as plurals from 'make-plural';

import { type Language, MESSAGES } from '@/locales';
import type { en } from '@/locales/en';
import type { Plural } from '@/locales/messages';

/** Every message of a dictionary as a `[dotted key, English]` pair. */
type Entry<T, Prefix extends string = ''> = {
  [K in keyof T & string]: T[K] extends string | Plural
    ? [`${Prefix}${K}`, T[K]]
    : T[K] extends readonly string[]
      ? never
      : Entry<T[K], `${Prefix}${K}.`>;
}[keyof T & string];

type Names<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Names<Rest>
  : never;

type Values<Message> = Message extends Plural
  ? { readonly count: number } & Record<
      Exclude<Names<Message['other']>, 'count'>,
      string | number
    >
  : [Names<Message>] extends [never]
    ? undefined
    : Record<Names<Message>, string | number>;

type ValuesByKey = { [E in Entry<typeof en> as E[0]]: Values<E[1]> };

export type MessageKey = keyof ValuesByKey;

/** The keys of messages without placeholders. */
export type PlainKey = {
  [K in MessageKey]: ValuesByKey[K] extends undefined ? K : never;
}[MessageKey];

export type Translate = <K extends MessageKey>(
  key: K,
  ...values: [ValuesByKey[K]] extends [undefined] ? [] : [ValuesByKey[K]]
) => string;

/** Text that is put into words only when shown, in the language of then. */
export type Phrase = (t: Translate) => string;

type AnyValues = Readonly<Record<string, string | number>>;

const PLACEHOLDER = /\{(\w+)\}/g;

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({}, { locale: language });
  i18n.translations = { [language]: MESSAGES[language]() };
  i18n.pluralization.register(language, (_, count) => [
    plurals[language === 'pt' ? 'pt_PT' : language](Math.abs(count)),
    // Romance languages have a form for millions, which the texts leave out.
    'other',
  ]);
  // One pass: the library's own would read placeholders inside the values.
  i18n.interpolate = (_, message, { values }) =>
    values
      ? message.replace(PLACEHOLDER, (_match, name) => String(values[name]))
      : message;

  // Nested, so that a value named `locale` or `scope` is not taken as an option.
  return (key: string, values?: AnyValues) =>
    i18n.t(key, { count: values?.count as number | undefined, values });
}
