import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import type { MapViewProps } from './map-view-props';

interface Code {
  readonly default: ComponentType<MapViewProps>;
}

/** MapLibre is the web app's largest part, and only the Map tab needs it. */
const load = (): Promise<Code> => import('./map-view');

/** Fetches the map's code while the screen is still being measured. */
export function prepareMapView(): void {
  // `MapView` meets the same failure, and reports it.
  load().catch(() => {});
}

/** Not `lazy`, because React holds suspended content back for 300 ms. */
export function MapView(props: MapViewProps): ReactNode {
  const [code, setCode] = useState<Code>();
  const fail = useEffectEvent(props.onFailure);
  useEffect(() => {
    load().then(setCode, () => fail());
  }, []);
  return code && <code.default {...props} />;
}
