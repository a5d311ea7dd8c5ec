import { LANGUAGES, MESSAGES } from '.';

const placeholders = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

/** Each text by its dotted key. The forms of a plural share one key. */
function textsOf(node, key = '') {
  if (typeof node === 'string') return [[key, node]];
  const isPlural = 'one' in node && 'other' in node;
  return Object.entries(node).flatMap(([name, child]) =>
    textsOf(child, isPlural ? key : `${key}.${name}`)
  );
}

// A singular may spell its number out.
const withoutCount = (text) =>
  placeholders(text).filter((name) => name !== '{count}');

test('no language stands in for another', () => {
  const prompts = LANGUAGES.map(
    (language) => MESSAGES[language]().search.prompt
  );
  expect(new Set(prompts).size).toBe(LANGUAGES.length);
});

test.each(LANGUAGES)('%s has English’s keys and placeholders', (language) => {
  const english = new Map(textsOf(MESSAGES.en()));
  const texts = textsOf(MESSAGES[language]());
  expect(new Set(texts.map(([key]) => key))).toEqual(new Set(english.keys()));
  const wrong = texts.filter(
    ([key, text]) =>
      text === '' ||
      `${withoutCount(text)}` !== `${withoutCount(english.get(key))}`
  );
  expect(wrong).toEqual([]);
});
