import { readNaturalEarth } from '../sources/natural-earth';
import { type MapFeature, mapFeature } from './layer';

/** A Natural Earth layer, each feature `shift` zooms after the one it advises. */
export async function rankedFeatures(
  layer: string,
  shift: number
): Promise<MapFeature[]> {
  const features = await readNaturalEarth<{ min_zoom: number }>(layer);
  return features.map(({ geometry, properties }) =>
    mapFeature(geometry, properties.min_zoom + shift)
  );
}
