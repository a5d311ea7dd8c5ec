import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { zipSync } from 'fflate';
import { range } from 'fontnik';

import { GLYPH_PATH, MAP_FONTS } from '@/features/map/basemap/basemap-files';

const FONT_FILES: Record<keyof typeof MAP_FONTS, string> = {
  regular: '400Regular/Inter_400Regular.ttf',
  semiBold: '600SemiBold/Inter_600SemiBold.ttf',
};

/** Latin with its extensions, Greek, Cyrillic and punctuation. */
const DRAWN_RANGES = [0, 256, 512, 768, 1024, 7680, 8192];

/**
 * Signed-distance glyphs for every range of 256 code units. The ranges without
 * glyphs are there too: on phones one missing file hides a whole map source.
 */
export async function buildGlyphs(): Promise<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const weight of ['regular', 'semiBold'] as const) {
    const font = readFileSync(
      require.resolve(`@expo-google-fonts/inter/${FONT_FILES[weight]}`)
    );
    const draw = (start: number): Promise<Buffer> =>
      promisify(range)({ font, start, end: start + 255 });
    // No font has glyphs for surrogates.
    const empty = await draw(0xd800);
    for (let start = 0; start < 0x10000; start += 256) {
      const name = GLYPH_PATH.replace(
        '{fontstack}',
        MAP_FONTS[weight].join()
      ).replace('{range}', `${start}-${start + 255}`);
      files[name] = DRAWN_RANGES.includes(start) ? await draw(start) : empty;
    }
  }
  return zipSync(files, { level: 9, mtime: '2000-01-01T00:00:00' });
}
