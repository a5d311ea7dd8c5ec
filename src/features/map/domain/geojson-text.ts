/**
 * GeoJSON written straight to text, which is what the phone's map takes.
 * Features and properties are passed around as finished pieces of it.
 */

export type Line = readonly (readonly [number, number])[];

/** "-73993456e-6": Hermes prints an integer far faster than a fraction. */
export const coordinates = (lon: number, lat: number): string =>
  `[${Math.round(lon * 1e6)}e-6,${Math.round(lat * 1e6)}e-6]`;

export const pointFeature = (
  lon: number,
  lat: number,
  properties: string
): string =>
  `{"type":"Feature","properties":${properties},"geometry":{"type":"Point","coordinates":${coordinates(lon, lat)}}}`;

export function lineText(line: Line): string {
  const points = new Array<string>(line.length);
  for (let i = 0; i < line.length; i++) {
    points[i] = coordinates(line[i]![0], line[i]![1]);
  }
  return `[${points.join(',')}]`;
}

/** Many places that look alike, from their `coordinates`. */
export const pointsFeature = (
  points: readonly string[],
  properties: object
): string =>
  `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"MultiPoint","coordinates":[${points.join(',')}]}}`;

/** One feature from `lineText`s, or none if there are no lines. */
export const linesFeature = (
  lines: readonly string[],
  properties: object
): string[] =>
  lines.length === 0
    ? []
    : [
        `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"MultiLineString","coordinates":[${lines.join(',')}]}}`,
      ];

export const collection = (features: readonly string[]): string =>
  `{"type":"FeatureCollection","features":[${features.join(',')}]}`;

export const NO_FEATURES = collection([]);
