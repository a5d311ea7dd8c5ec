import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';

import { openBasemap } from './open-basemap';

let mockRelease = 0;

jest.mock('./bundled-assets', () => {
  const asset = (name) => () => ({
    hash: String(mockRelease),
    downloadAsync: async () => ({ localUri: `file:///mock/cache/${name}` }),
  });
  return {
    tilesAsset: asset('tiles'),
    reliefAsset: asset('relief'),
    glyphsAsset: asset('glyphs'),
  };
});

/** Each of a release's files holds one byte: the release's number. */
function installNextRelease() {
  const bytes = Uint8Array.of(++mockRelease);
  new File(Paths.cache, 'tiles').write(bytes);
  new File(Paths.cache, 'relief').write(bytes);
  new File(Paths.cache, 'glyphs').write(
    zipSync({ 'Inter/0-255.pbf': bytes, 'Inter/256-511.pbf': bytes })
  );
}

async function expectToOpen() {
  const { tilesUrl, reliefUrl, glyphsUrl } = (
    await openBasemap()
  )._unsafeUnwrap();
  for (const uri of [
    tilesUrl.replace('pmtiles://', ''),
    reliefUrl.replace('pmtiles://', ''),
    glyphsUrl.replace('{fontstack}/{range}', 'Inter/256-511'),
  ]) {
    expect([...new File(uri).bytesSync()]).toEqual([mockRelease]);
  }
}

beforeEach(installNextRelease);
afterEach(() => jest.restoreAllMocks());

test('still opens after the system has emptied its cache', async () => {
  expect((await openBasemap())._unsafeUnwrap()).toEqual({
    tilesUrl: 'pmtiles://file:///mock/document/map-tiles/basemap.pmtiles',
    reliefUrl: 'pmtiles://file:///mock/document/map-relief/basemap.pmtiles',
    glyphsUrl: 'file:///mock/document/map-glyphs/{fontstack}/{range}.pbf',
  });
  Paths.cache.list().forEach((file) => file.delete());
  await expectToOpen();
});

test('replaces the files after an update of the app', async () => {
  await openBasemap();
  installNextRelease();
  await expectToOpen();
});

test('two maps that open at once share one unpacking', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await Promise.all([expectToOpen(), expectToOpen()]);
  expect(write).toHaveBeenCalledTimes(2);
});

test('reports a full disk, and starts over the next time', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('The disk is full');
  });
  expect((await openBasemap()).isErr()).toBe(true);
  await expectToOpen();
});
