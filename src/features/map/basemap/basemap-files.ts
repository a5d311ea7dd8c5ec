/** Where MapLibre finds the bundled tiles and glyphs on this platform. */
export interface BasemapFiles {
  readonly tilesUrl: string;
  readonly reliefUrl: string;
  /** A template with `{fontstack}` and `{range}`. */
  readonly glyphsUrl: string;
}

/** The bundled font stacks, for any layer's `text-font`. */
export const MAP_FONTS = {
  regular: ['Inter-Regular'],
  semiBold: ['Inter-SemiBold'],
};

/** A glyph file's path within `glyphs.zip`. */
export const GLYPH_PATH = '{fontstack}/{range}.pbf';
