import type { FeatureCollection } from 'geojson';
import { mesh } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryCollection } from 'topojson-specification';

import { readNaturalEarth } from '../sources/natural-earth';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';

/** The countries whose state borders are drawn, and from which zoom. */
const STATE_BORDER_ZOOMS = { US: 2, CA: 2, AU: 2, DE: 5, AT: 6, CH: 7 };
const STATES_NAMED = ['US', 'CA', 'AU'];

interface State {
  readonly name: string;
  readonly iso_a2: string;
  readonly latitude: number;
  readonly longitude: number;
  readonly min_label: number;
}

interface Country {
  readonly NAME: string;
  readonly NAME_LONG: string;
  readonly LABEL_X: number;
  readonly LABEL_Y: number;
  readonly MIN_LABEL: number;
}

const shorter = (a: string, b: string): string => (b.length < a.length ? b : a);

function label(name: string, coordinates: number[], from: number): MapFeature {
  const zoom = Math.floor(from);
  return mapFeature({ type: 'Point', coordinates }, zoom, { name, zoom });
}

/** The lines that two of the areas share, each once and without the coast. */
function innerBorders(areas: FeatureCollection, from: number): MapFeature[] {
  const joined = topology({ areas });
  const object = joined.objects.areas as GeometryCollection;
  return mesh(joined as never, object, (a, b) => a !== b).coordinates.map(
    (coordinates) => mapFeature({ type: 'LineString', coordinates }, from)
  );
}

export async function regionLayers(): Promise<SourceLayer[]> {
  const states = await readNaturalEarth<State>(
    'cultural/ne_10m_admin_1_states_provinces_lakes'
  );
  const stateBorders = Object.entries(STATE_BORDER_ZOOMS).flatMap(
    ([code, from]) => {
      const features = states.filter(
        ({ properties }) => properties.iso_a2 === code
      );
      return innerBorders({ type: 'FeatureCollection', features }, from);
    }
  );
  const stateNames = states
    .map(({ properties }) => properties)
    .filter(
      (state) => STATES_NAMED.includes(state.iso_a2) && state.min_label < 6
    )
    .map((state) => label(state.name, [state.longitude, state.latitude], 4));
  const countryBorders = (
    await readNaturalEarth('cultural/ne_10m_admin_0_boundary_lines_land')
  ).map(({ geometry }) => mapFeature(geometry, 0));
  const countryNames = (
    await readNaturalEarth<Country>('cultural/ne_10m_admin_0_countries')
  ).map(({ properties: country }) =>
    label(
      shorter(country.NAME, country.NAME_LONG),
      [country.LABEL_X, country.LABEL_Y],
      country.MIN_LABEL
    )
  );

  const everywhere = (
    name: SourceLayer['name'],
    features: MapFeature[]
  ): SourceLayer => ({
    name,
    detail: features,
    outline: features,
    tolerance: 0.4,
  });
  return [
    everywhere('state-borders', stateBorders),
    everywhere('country-borders', countryBorders),
    everywhere('states', stateNames),
    everywhere('countries', countryNames),
  ];
}
