import { FIRST_LABEL_LAYER, MAIN_CITY_LAYER } from '../../basemap/label-layers';
import { isLineSource, type SourceId } from './map-view-props';

/** The basemap's layer under which a source is drawn, unless it lies on top. */
export function layerAbove(id: SourceId): string | undefined {
  if (isLineSource(id)) return FIRST_LABEL_LAYER;
  // A main city's name is never hidden, so it would cover any label placed before it.
  return id === 'marks' || id === 'dots' ? undefined : MAIN_CITY_LAYER;
}
