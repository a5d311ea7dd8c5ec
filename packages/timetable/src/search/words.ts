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
const MARKS = /[\u0300-\u036f]/g;
/** A run of letters, or of digits without its leading zeros. */
const WORD = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|[1-9]\d*|0(?!\d)/g;

/** Lower-case words without accents; "IC123" is two of them. */
export function wordsOf(text: string): string[] {
  let plain = text.toLowerCase();
  if (NOT_ASCII.test(plain)) {
    plain = plain
      .normalize('NFD')
      .replace(MARKS, '')
      .replace(UNPLAIN, (letter) => PLAIN[letter]!);
  }
  return plain.match(WORD) ?? [];
}

/** "münchen" as "muenchen", and "king's" as "kings". */
export const spelledOut = (text: string): string =>
  text.toLowerCase().replace(SPELLABLE, (letter) => SPELLED_OUT[letter]!);

const SHORT_FORMS = {
  st: ['saint', 'sankt', 'sint'],
  ste: ['sainte'],
  ft: ['fort'],
  mt: ['mount'],
  hbf: ['hauptbahnhof'],
};

const OTHER_FORMS = new Map<string, string>(
  Object.entries(SHORT_FORMS).flatMap(([short, longs]) => [
    [short, longs.join(' ')] as const,
    ...longs.map((long) => [long, short] as const),
  ])
);

/** Every word that finds `name`, each after a space. */
export function findableText(name: string): string {
  const spelled = spelledOut(name);
  const words = wordsOf(
    spelled === name.toLowerCase() ? name : `${name} ${spelled}`
  );
  let text = ` ${words.join(' ')}`;
  for (let i = 0; i < words.length; i++) {
    const other = OTHER_FORMS.get(words[i]!);
    if (other) text += ` ${other}`;
  }
  return text;
}
