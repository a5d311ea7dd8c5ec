import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildFeed } from '../../../../test/feed-builder';

const folder = mkdtempSync(join(tmpdir(), 'check-'));
const feed = join(folder, 'feed.zip');
const check = (...options) =>
  execFileSync(
    process.execPath,
    ['bin/train-timetable-map.js', 'check', '--feed', feed, ...options],
    { encoding: 'utf8' }
  );

beforeAll(() =>
  writeFileSync(
    feed,
    buildFeed({
      stops: {
        A: { lat: 41, lon: -75 },
        B: { name: 'Birch', lat: 41.1, lon: 75 },
        C: { name: 'Cedar', lat: 41.2, lon: -75, tz: 'America/Chicago' },
        D: { name: 'Dale', lat: 41.3, lon: -75 },
        E: { name: 'Elm', lat: 42.3, lon: -75 },
      },
      trips: [{ calls: 'A 10:00, B 10:10, C 10:20, D 10:30, E 10:32' }],
    })
  )
);
afterAll(() => rmSync(folder, { recursive: true }));

it('names misplaced stops, suspect zones and impossible hops in JSON', () => {
  expect(JSON.parse(check('--json'))).toMatchObject({
    misplacedStops: [{ id: 'B', lon: 75 }],
    suspectZones: [{ id: 'C', neighbourTz: 'America/New_York' }],
    impossibleHops: [
      { from: { id: 'D' }, to: { id: 'E' }, km: 111, minutes: 2 },
    ],
  });
});

it('names them in the table', () => {
  const table = check();
  expect(table).toMatch(/Misplaced stop +Birch \(B\)/);
  expect(table).toContain('Cedar (C): America/Chicago amid America/New_York');
  expect(table).toContain('Dale (D) to Elm (E): 111 km in 2 min');
});
