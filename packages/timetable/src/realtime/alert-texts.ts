import { decodeHTMLStrict } from 'entities/decode';

import type { TranslatedString } from './proto/gtfs-realtime';
import type { ServiceAlert } from './read-alerts';

/** An alert as plain text. */
export interface AlertTexts {
  readonly header: string;
  /** Empty if the header says all. */
  readonly description: string;
  /** The publisher's web page on it. */
  readonly url: string | null;
}

const LONGEST_TEXT_BYTES = 20_000;

const HIDDEN_ELEMENT = /<(script|style)\b[^]*?(<\/\1>|$)|<!--[^]*?(-->|$)/gi;
const BREAKING_TAG = /<\/?(br|p|div|li|tr|h\d)\b[^<>]*>/gi;
const TAG = /<\/?[a-z][a-z\d:]*(\s[^<>]*)?\/?>/gi;

const CONTROL =
  /[\0-\b\x0e-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The standard asks for plain text, but publishers send HTML, even escaped. */
const toPlainText = (text: string): string =>
  decodeHTMLStrict(
    decodeHTMLStrict(text)
      .replace(HIDDEN_ELEMENT, '')
      .replace(BREAKING_TAG, '\n')
      .replace(TAG, '')
  )
    .replace(CONTROL, '')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();

/** "en-US" is "en", and all Norwegian is "nb". */
function primaryLanguage(tag = ''): string {
  const primary = tag.toLowerCase().split(/[-_]/)[0]!;
  return ['no', 'nn', 'nor', 'nob'].includes(primary) ? 'nb' : primary;
}

/** In the language, else in English, else the one without a language, else the first. */
function translate(
  text: TranslatedString | undefined,
  language: string
): string {
  const all = text?.translations.filter((it) => it.text?.length) ?? [];
  const [best = all[0]] = [primaryLanguage(language), 'en', ''].flatMap(
    (wanted) => all.filter((it) => primaryLanguage(it.language) === wanted)
  );
  return best
    ? new TextDecoder().decode(best.text!.subarray(0, LONGEST_TEXT_BYTES))
    : '';
}

/** Leaves out the alerts that say nothing, or the same as another. */
export function alertTexts(
  alerts: readonly ServiceAlert[],
  language: string
): AlertTexts[] {
  const distinct = new Map<string, AlertTexts>();
  for (const alert of alerts) {
    const [header, description = ''] = new Set(
      [alert.header, alert.description]
        .map((text) => toPlainText(translate(text, language)))
        .filter(Boolean)
    );
    if (!header) continue;
    const link = translate(alert.url, language).trim();
    const url = /^https?:\/\/\S+$/i.test(link) ? link : null;
    distinct.set(`${header}\0${description}`, { header, description, url });
  }
  return [...distinct.values()];
}
