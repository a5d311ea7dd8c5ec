import { expect as baseExpect, type Page } from '@playwright/test';
import type { LatLon } from '@train-timetable-map/timetable';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

// Scripts use the driver too, and get no timeout from the tests' config.
const expect = baseExpect.configure({ timeout: 30_000 });

type Holder = HTMLElement & { map: MapLibreMap };

/** Reads what the map has really drawn, and works it as a user does. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  private get holder() {
    return this.page.getByTestId('map');
  }

  /** A point of the map that no banner, button or panel covers. */
  private get spot() {
    const { width, height } = this.page.viewportSize()!;
    return { x: width / 2, y: Math.round(height / 4) };
  }

  /** The properties of what a layer shows, with each point's place. */
  drawn(layer: string) {
    return this.holder.evaluate(
      ({ map }: Holder, id) =>
        map?.getLayer(id)
          ? map
              .queryRenderedFeatures({ layers: [id] })
              .map(({ properties, geometry }) => {
                const [lon, lat] =
                  geometry.type === 'Point' ? geometry.coordinates : [];
                return { ...properties, lon, lat } as Record<string, unknown>;
              })
          : [],
      layer
    );
  }

  /** The distinct values of one property among what a layer shows, sorted. */
  async values(layer: string, property: string) {
    const features = await this.drawn(layer);
    return [...new Set(features.map((feature) => feature[property]))].sort();
  }

  /** The labels of the trains that are drawn, as dots or as specks. */
  async trains() {
    const layers = ['dots', 'specks'].map((id) => this.values(id, 'label'));
    return (await Promise.all(layers)).flat().sort() as string[];
  }

  /** One property in a source's data, whether the map is on screen or not. */
  held(source: string, property: string) {
    return this.holder.evaluate(
      async ({ map }: Holder, [id, name]) => {
        const data = await map.getSource<GeoJSONSource>(id)!.getData();
        return (data as GeoJSON.FeatureCollection).features.map(
          ({ properties }) => properties?.[name]
        );
      },
      [source, property] as const
    );
  }

  /** Waits until there are dots, and the map has nothing left to do. */
  async settle() {
    await expect.poll(() => this.trains()).not.toEqual([]);
    // All other layers are added after the dots are drawn.
    await expect
      .poll(() =>
        this.holder.evaluate(({ map }: Holder) => !!map.getLayer('network'))
      )
      .toBe(true);
    await this.rest();
  }

  rest() {
    return this.holder.evaluate(async ({ map }: Holder) => {
      map.triggerRepaint();
      await map.once('idle');
    });
  }

  zoom() {
    return this.holder.evaluate(({ map }: Holder) => map.getZoom());
  }

  camera() {
    return this.holder.evaluate(({ map }: Holder) => ({
      ...map.getCenter(),
      zoom: map.getZoom(),
    }));
  }

  /** The distinct zoom levels that the camera passes meanwhile. */
  async zoomsDuring(work: () => Promise<void>) {
    const seen = await this.holder.evaluateHandle(({ map }: Holder) => {
      const zooms = new Set<number>();
      map.on('zoom', () => zooms.add(map.getZoom()));
      return zooms;
    });
    await work();
    await this.rest();
    return seen.evaluate((zooms) => [...zooms]);
  }

  pointOf({ lat, lon }: LatLon) {
    return this.holder.evaluate(
      ({ map }: Holder, place) => {
        const { x, y } = map.project(place);
        return { x, y };
      },
      { lat, lon }
    );
  }

  /** Brings a place above the sheet by keys, wheel and drag, at about a zoom. */
  async lookAt(place: LatLon, zoom: number) {
    let levels = zoom - (await this.zoom());
    while (Math.abs(levels) > 0.05) {
      if (Math.abs(levels) < 1) await this.wheel(levels);
      else await this.zoomByKeys(Math.round(levels));
      levels = zoom - (await this.zoom());
    }
    const { x, y } = await this.pointOf(place);
    const [right, down] = [this.spot.x - x, this.spot.y - y];
    // A shorter drag would be a click.
    if (Math.hypot(right, down) > 8) await this.pan(right, down);
    await this.rest();
  }

  /** All the keys at once, so that no level on the way is drawn. */
  private async zoomByKeys(levels: number) {
    const { keyboard } = this.page;
    const key = levels > 0 ? 'Equal' : 'Minus';
    await this.holder.locator('canvas').focus();
    await this.moved(async () => {
      await Promise.all([
        ...Array.from({ length: Math.abs(levels) }, () => keyboard.down(key)),
        keyboard.up(key),
      ]);
    });
  }

  /** One turn of the wheel, which zooms by a level at most. */
  async wheel(levels: number, { x, y } = this.spot) {
    // The inverse of the library's curve from a wheel's travel to a scale.
    const scale = 2 ** Math.min(Math.abs(levels), 0.99);
    const travel = Math.round(450 * Math.log(2 / scale - 1));
    await this.page.mouse.move(x, y);
    await this.moved(() =>
      this.page.mouse.wheel(0, Math.sign(levels) * travel)
    );
  }

  async tap(place: LatLon, missBy = 0) {
    const { x, y } = await this.pointOf(place);
    await this.page.mouse.click(x + missBy, y);
  }

  async pan(right: number, down = 0, { restMs = 0 } = {}) {
    const { mouse } = this.page;
    const { x, y } = this.spot;
    await mouse.move(x, y);
    await mouse.down();
    await this.page.waitForTimeout(restMs);
    await this.moved(async () => {
      await mouse.move(x + right, y + down);
      // A mouse that stops before it lets go does not fling the map.
      await this.page.waitForTimeout(200);
      await mouse.up();
      // The library learns of a release outside the map at the next move.
      await mouse.move(x, y);
    });
  }

  /** Waits for the end of the move that an input sets off. */
  private async moved(input: () => Promise<void>) {
    const move = await this.holder.evaluateHandle(({ map }: Holder) => ({
      ended: map.once('moveend'),
    }));
    await input();
    await move.evaluate(async ({ ended }) => void (await ended));
  }
}
