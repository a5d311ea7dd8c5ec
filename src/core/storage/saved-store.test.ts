import * as z from 'zod';

import { memorySaving } from '../../../test/memory-storage';
import { createTranslator } from '../i18n/translator';
import { createSavedStore } from '.';

const format = { key: 'names', schema: z.array(z.string()), initial: [] };
const stored = (data, version = 1) => JSON.stringify({ version, data });
const add = (name) => (names) => [...names, name];
const shown = ({ toasts }) =>
  toasts.getState().toast?.text(createTranslator('en'));

function savingWith(text) {
  const saving = memorySaving();
  saving.storage.items.set('names', text);
  return saving;
}

test('shows a change at once, and has it after a restart', async () => {
  const saving = memorySaving();
  const store = createSavedStore(format, saving);
  const saved = store.update(add('a'));
  expect(store.getState().data).toEqual(['a']);
  expect(await saved).toBe(true);

  const next = createSavedStore(format, saving);
  expect(next.getState().status).toBe('loading');
  await next.loaded;
  expect(next.getState()).toEqual({ status: 'ready', data: ['a'] });
});

test('a change made before loading adds to what was stored', async () => {
  const saving = savingWith(stored(['a']));
  await createSavedStore(format, saving).update(add('b'));
  expect(saving.storage.items.get('names')).toBe(stored(['a', 'b']));
});

test('a slow write is not overtaken by a later one', async () => {
  const saving = memorySaving();
  const store = createSavedStore(format, saving);
  await store.loaded;
  const { setItem } = saving.storage;
  let second;
  jest
    .spyOn(saving.storage, 'setItem')
    .mockImplementationOnce(async (key, text) => {
      second = store.update(add('b'));
      await new Promise((resolve) => setTimeout(resolve, 5));
      await setItem(key, text);
    });
  await store.update(add('a'));
  await second;
  expect(saving.storage.items.get('names')).toBe(stored(['a', 'b']));
});

test('two browser tabs keep each other’s changes', async () => {
  const saving = memorySaving();
  const first = createSavedStore(format, saving);
  const second = createSavedStore(format, saving);
  await second.loaded;
  await first.update(add('a'));
  await second.update(add('b'));
  expect(saving.storage.items.get('names')).toBe(stored(['a', 'b']));
});

test.each([
  [1, 'a,b'],
  [2, ['a', 'b']],
  [3, ['A', 'B']],
])('migrates from version %i', async (version, data) => {
  const migrations = [
    (text) => text.split(','),
    (names) => names.map((name) => name.toUpperCase()),
  ];
  const store = createSavedStore(
    { ...format, migrations },
    savingWith(stored(data, version))
  );
  await store.loaded;
  expect(store.getState().data).toEqual(['A', 'B']);
});

test.each([
  ['cut-off', '{"version":1,"da'],
  ['ill-typed', stored([1])],
  ['newer', stored(['a'], 2)],
])('keeps %s data aside, and says so', async (_, text) => {
  const saving = savingWith(text);
  saving.storage.items.set('names.unreadable.1', 'earlier damage');
  await createSavedStore(format, saving).loaded;
  await createSavedStore(format, saving).update(add('b'));
  expect(Object.fromEntries(saving.storage.items)).toEqual({
    names: stored(['b']),
    'names.unreadable.1': 'earlier damage',
    'names.unreadable.2': text,
  });
  expect(shown(saving)).toMatch(/A copy has been kept/);
});

test('does not overwrite what it could not read', async () => {
  const saving = savingWith(stored(['a']));
  const getItem = jest
    .spyOn(saving.storage, 'getItem')
    .mockRejectedValue(new Error('busy'));
  const store = createSavedStore(format, saving);
  await store.loaded;
  expect(shown(saving)).toMatch(/could not be read/);
  expect(await store.update(add('b'))).toBe(false);
  expect(saving.storage.items.get('names')).toBe(stored(['a']));

  getItem.mockRestore();
  await store.update(add('c'));
  expect(saving.storage.items.get('names')).toBe(stored(['a', 'b', 'c']));
});

test('a failed save is shown, and Retry completes it', async () => {
  const saving = memorySaving();
  jest
    .spyOn(saving.storage, 'setItem')
    .mockRejectedValueOnce(new Error('full'));
  expect(await createSavedStore(format, saving).update(add('a'))).toBe(false);
  expect(shown(saving)).toMatch(/could not be saved/);
  await saving.toasts.getState().toast.action.run();
  expect(saving.storage.items.get('names')).toBe(stored(['a']));
});
