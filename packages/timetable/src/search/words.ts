import { WORD_FORMS } from './tables/word-forms';

/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};

/** How people write these letters on a keyboard that lacks them. */
const SPELLED_OUT: Readonly<Record<string, string>> = {
  ä: 'ae',
  å: 'aa',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
  đ: 'dj',
  "'": '',
  '’': '',
};

const anyOf = (table: object): RegExp =>
  new RegExp(`[${Object.keys(table).join('')}]`, 'g');
const UNPLAIN = anyOf(PLAIN);
const SPELLABLE = anyOf(SPELLED_OUT);
const NOT_ASCII = /[^ -~]/;
const HAS_ONE_SPELLING = /^[\w ]*$/;
const MARKS = /[\u0300-\u036f]/g;
const INITIALS = /\b[a-z](\.[a-z]\b)+/g;
/** A run of letters, or of digits without its leading zeros. */
const WORD = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|[1-9]\d*|0(?!\d)/g;

export type Words = readonly string[];

/** Lower-case words without accents; "IC123" is two of them, "D.C." one. */
export function wordsOf(text: string): string[] {
  let plain = text.toLowerCase();
  if (NOT_ASCII.test(plain)) {
    plain = plain
      .normalize('NFD')
      .replace(MARKS, '')
      .replace(UNPLAIN, (letter) => PLAIN[letter]!);
  }
  if (plain.includes('.')) {
    plain = plain.replace(INITIALS, (letters) => letters.split('.').join(''));
  }
  return plain.match(WORD) ?? [];
}

/** "münchen" as "muenchen", and "king's" as "kings". */
const spelledOut = (text: string): string =>
  text.toLowerCase().replace(SPELLABLE, (letter) => SPELLED_OUT[letter]!);

const SHORT_FORM = new Map<string, string>();
const OTHER_FORMS = new Map<string, string>();
for (const forms of WORD_FORMS) {
  const words = forms.split(' ');
  for (const word of words) {
    SHORT_FORM.set(word, words[0]!);
    OTHER_FORMS.set(word, `${OTHER_FORMS.get(word) ?? ''} ${forms}`);
  }
}

/** The same for "Saint Louis" and "St. Louis". */
export const phraseOf = (words: Words): string =>
  words.map((word) => SHORT_FORM.get(word) ?? word).join(' ');

/** The words of a text, and those of its `spelledOut` form if that differs. */
export function spellingsOf(text: string): Words[] {
  const spelled = spelledOut(text);
  return (spelled === text.toLowerCase() ? [text] : [text, spelled]).map(
    wordsOf
  );
}

/** The words in all their forms, each after a space. */
export function withOtherForms(words: Words): string {
  let text = ` ${words.join(' ')}`;
  for (let i = 0; i < words.length; i++)
    text += OTHER_FORMS.get(words[i]!) ?? '';
  return text;
}

/** Every word that finds `name`, each after a space. */
export const findableText = (name: string): string =>
  withOtherForms(
    HAS_ONE_SPELLING.test(name) ? wordsOf(name) : spellingsOf(name).flat()
  );
