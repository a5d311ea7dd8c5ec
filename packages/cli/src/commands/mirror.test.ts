import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildFeed, importFixture } from '../../../../test/feed-builder';
import { boardAt, planned } from '../../../../test/queries';
import { mirror } from './mirror';

const folder = mkdtempSync(join(tmpdir(), 'mirror-'));
const [feeds, out] = [join(folder, 'feeds'), join(folder, 'out')];

const leavingAt = (time) =>
  buildFeed({ trips: [{ calls: `A ${time}, B 12:00` }] });
const publish = (market, bytes) =>
  writeFileSync(join(feeds, `${market}.zip`), bytes);

async function mirrored(market) {
  const zip = readFileSync(join(out, `${market}.zip`));
  const snapshot = planned(await importFixture(zip, { market }));
  return boardAt(snapshot, 'A', '2026-06-01T04:00Z')[0].local.slice(11);
}

beforeAll(() => {
  mkdirSync(feeds);
  jest.replaceProperty(process, 'env', { ...process.env, FEEDS_DIR: feeds });
  jest.spyOn(console, 'log').mockImplementation(() => {});
});
afterAll(() => {
  jest.restoreAllMocks();
  rmSync(folder, { recursive: true });
});

it('leaves the other markets, and its own last good file, when one fails', async () => {
  publish('PL', leavingAt('10:00'));
  publish('SE', leavingAt('10:00'));
  await mirror({ out, market: 'PL' });
  expect(readdirSync(out)).toEqual(['PL.zip']);

  publish('PL', leavingAt('11:00').subarray(0, 300));
  publish('SE', leavingAt('11:00'));
  await expect(mirror({ out })).rejects.toThrow(
    /not mirrored: .*PL: the zip is cut off/
  );
  expect(readdirSync(out)).toEqual(['PL.zip', 'SE.zip']);
  expect([await mirrored('PL'), await mirrored('SE')]).toEqual([
    '10:00',
    '11:00',
  ]);
});

it('refuses to overwrite its source, by any link', async () => {
  const feed = Buffer.from(leavingAt('10:00'));
  const [alias, store] = [join(folder, 'alias'), join(folder, 'store')];
  publish('PL', feed);
  symlinkSync(feeds, alias);
  mkdirSync(store);
  writeFileSync(join(store, 'PL.zip'), feed);
  symlinkSync(join(store, 'PL.zip'), join(feeds, 'NO.zip'));

  for (const target of [feeds, `${feeds}/new/..`, alias, store]) {
    await expect(mirror({ out: target, market: 'PL' })).rejects.toThrow(
      'overwrite its source'
    );
    expect(readFileSync(join(target, 'PL.zip'))).toEqual(feed);
  }
});
