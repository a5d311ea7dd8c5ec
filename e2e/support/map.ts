import { expect, type Page } from '@playwright/test';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

import type { LatLon } from '@/core/geo';

type Holder = HTMLElement & { map: MapLibreMap };

/** Reads what the map has really drawn, and works it as a user does. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  private get holder() {
    return this.page.getByTestId('map');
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
    await expect.poll(() => this.drawn('dots')).not.toEqual([]);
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

  /** Moves the map as a gesture would, with a place above the sheet. */
  async lookAt({ lat, lon }: LatLon, zoom: number) {
    await this.holder.evaluate(
      ({ map }: Holder, to) => {
        map.easeTo(
          { ...to, offset: [0, -170], duration: 0 },
          { originalEvent: new Event('wheel') }
        );
      },
      { center: { lat, lon }, zoom }
    );
    await this.rest();
  }

  async tap(place: LatLon, missBy = 0) {
    const { x, y } = await this.pointOf(place);
    await this.page.mouse.click(x + missBy, y);
  }

  async pan(byX: number) {
    const { mouse } = this.page;
    await mouse.move(100, 120);
    await mouse.down();
    await mouse.move(100 + byX, 120, { steps: 4 });
    await mouse.up();
    await this.rest();
  }
}
