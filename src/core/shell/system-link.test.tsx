import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';

import { keepQueryEncoded } from './system-link';

test.each([
  ['traintimetablemap://train?id=A%26B%2B%23', 'train?id=A%26B%2B%23'],
  ['traintimetablemap:///station?id=NYP', 'station?id=NYP'],
  ['traintimetablemap://', ''],
])('the router reads %s whole', (path, read) => {
  expect(extractExpoPathFromURL([], keepQueryEncoded({ path }))).toBe(read);
});
