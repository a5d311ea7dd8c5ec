import { zipSync } from 'fflate';

import { openBasemap } from './open-basemap';

const mockDisk = new Map<string, Uint8Array>();
const mockState = { hash: 'one', room: Infinity, writes: 0 };

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts
        .map((part) => (part.uri ?? part).replace(/\/$/, ''))
        .join('/');
    }
  }
  class File extends Entry {
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error('The file exists');
      mockDisk.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      if (mockState.room-- <= 0) throw new Error('The disk is full');
      mockState.writes += 1;
      mockDisk.set(this.uri, bytes);
    }
    bytes = async () => mockDisk.get(this.uri);
  }
  class Directory extends Entry {
    constructor(...parts) {
      super(...parts);
      this.uri += '/';
    }
    files = () =>
      [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.files().length > 0;
    }
    delete() {
      this.files().forEach((uri) => mockDisk.delete(uri));
    }
  }
  return { File, Directory, Paths: { document: 'file:///files' } };
});
jest.mock('./bundled-assets', () => {
  const asset = (localUri) => () => ({
    hash: mockState.hash,
    downloadAsync: async () => ({ localUri }),
  });
  return {
    tilesAsset: asset('file:///app/tiles'),
    glyphsAsset: asset('file:///app/glyphs'),
  };
});

function bundle(hash: string, byte: number) {
  mockState.hash = hash;
  const glyph = Uint8Array.of(byte);
  mockDisk.set(
    'file:///app/glyphs',
    zipSync({ 'Inter/0-255.pbf': glyph, 'Inter/256-511.pbf': glyph })
  );
}
const lastGlyph = () => [
  ...mockDisk.get('file:///files/map-glyphs/Inter/256-511.pbf')!,
];

beforeEach(() => {
  mockDisk.clear();
  Object.assign(mockState, { room: Infinity, writes: 0 });
  bundle('one', 1);
});

test('gives local addresses, with the glyphs laid out once', async () => {
  expect((await openBasemap())._unsafeUnwrap()).toEqual({
    tilesUrl: 'pmtiles://file:///app/tiles',
    glyphsUrl: 'file:///files/map-glyphs/{fontstack}/{range}.pbf',
  });
  await openBasemap();
  expect(lastGlyph()).toEqual([1]);
  expect(mockState.writes).toBe(2);
});

test('replaces the glyphs after an update of the app', async () => {
  await openBasemap();
  bundle('two', 2);
  await openBasemap();
  expect(lastGlyph()).toEqual([2]);
});

test('reports a full disk, and starts over the next time', async () => {
  mockState.room = 1;
  expect((await openBasemap()).isErr()).toBe(true);
  mockState.room = Infinity;
  expect((await openBasemap()).isOk()).toBe(true);
  expect(lastGlyph()).toEqual([1]);
});
