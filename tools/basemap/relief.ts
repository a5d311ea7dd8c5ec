import { TileType } from 'pmtiles';
import sharp from 'sharp';

import { RELIEF_ZOOMS } from '@/features/map/basemap/tile-schema';

import { readShadedRelief, type Shading } from '../sources/shaded-relief';
import { degreesOutside, isDetailed, tileBounds } from './coverage';
import { TILE_PIXELS } from './layer';
import { pmtilesArchive, type Tile } from './pmtiles-archive';

/** Relief fades out over this many degrees around the markets. */
const FADE_DEGREES = 3;
/** Less light or shade than `noise` is JPEG's, and `full` is drawn opaque. */
const LIGHT = { noise: 0.012, full: 0.3 };
const OPACITY_STEPS = 15;

/** The Catmull-Rom weight of a cell at this distance. */
function cubic(distance: number): number {
  const d = Math.abs(distance);
  return d < 1
    ? (1.5 * d - 2.5) * d * d + 1
    : ((2.5 - 0.5 * d) * d - 4) * d + 2;
}

function lightAt(
  { width, height, light }: Shading,
  lon: number,
  lat: number
): number {
  const x = (lon / 360 + 0.5) * width - 0.5;
  const y = (0.5 - lat / 180) * height - 0.5;
  let sum = 0;
  for (let row = Math.floor(y) - 1; row < y + 2; row++) {
    for (let column = Math.floor(x) - 1; column < x + 2; column++) {
      sum += light[row * width + column]! * cubic(column - x) * cubic(row - y);
    }
  }
  return sum;
}

/** Translucent black and white, so that one picture suits both themes. */
function drawTile(
  shading: Shading,
  zoom: number,
  x: number,
  y: number
): Uint8Array {
  const pixels = new Uint8Array(2 * TILE_PIXELS ** 2);
  for (let row = 0; row < TILE_PIXELS; row++) {
    const [west, , east, lat] = tileBounds(
      zoom,
      x,
      y + (row + 0.5) / TILE_PIXELS
    );
    for (let column = 0; column < TILE_PIXELS; column++) {
      const lon = west + ((east - west) * (column + 0.5)) / TILE_PIXELS;
      const fade = 1 - degreesOutside(lon, lat) / FADE_DEGREES;
      if (fade <= 0) continue;
      const light = lightAt(shading, lon, lat);
      const strength = Math.min(
        1,
        (Math.abs(light) - LIGHT.noise) / LIGHT.full
      );
      const step = Math.round(strength * fade * OPACITY_STEPS);
      if (step <= 0) continue;
      const at = 2 * (row * TILE_PIXELS + column);
      pixels[at] = light > 0 ? 255 : 0;
      pixels[at + 1] = (255 * step) / OPACITY_STEPS;
    }
  }
  return pixels;
}

const toPng = (pixels: Uint8Array): Promise<Buffer> =>
  sharp(pixels, {
    raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 2 },
  })
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();

export async function buildRelief(): Promise<Uint8Array> {
  const shading = await readShadedRelief();
  const clear = await toPng(new Uint8Array(2 * TILE_PIXELS ** 2));
  const tiles: Tile[] = [];
  for (let zoom = RELIEF_ZOOMS.first; zoom <= RELIEF_ZOOMS.last; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const bytes = isDetailed(tileBounds(zoom, x, y), FADE_DEGREES)
          ? await toPng(drawTile(shading, zoom, x, y))
          : clear;
        tiles.push({ zoom, x, y, bytes });
      }
    }
  }
  return pmtilesArchive(tiles, TileType.Png, { attribution: 'Natural Earth' });
}
