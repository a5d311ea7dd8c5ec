import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LayerProps,
  Map,
  type MapRef,
  type PressEvent,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {
  memo,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';

import { FIRST_LABEL_LAYER, type MapScheme } from '../../basemap';
import type { Camera as Viewpoint } from '../../domain/camera';
import type { Move } from '../../domain/director';
import { ZOOM } from '../../domain/zooms';
import { layersFor, NAME_LAYERS } from './layers';
import {
  isLineSource,
  type MapViewProps,
  SOURCE_IDS,
  type SourceId,
  TRAIN_ICON,
} from './map-view-props';
import { TRAIN_MARKER } from './train-marker';
import { useBasemap } from './use-basemap';

const IMAGES = { [TRAIN_ICON]: { source: TRAIN_MARKER, sdf: true } };

const fromNative = ({ center: [lon, lat], zoom }: ViewState): Viewpoint => ({
  lat,
  lon,
  zoom,
});

const toNative = ({ lat, lon, zoom }: Viewpoint) =>
  ({ center: [lon, lat] as [number, number], zoom }) as const;

/** Android also counts some of the app's own animations as the user's. */
const isGesture = (event: ViewStateChangeEvent): boolean =>
  event.userInteraction && !(Platform.OS === 'android' && event.animated);

export default function MapView(props: MapViewProps): ReactNode {
  const { scheme, sources, move } = props;
  const style = useBasemap(scheme, props.onFailure);
  // As text, or the map would turn it into text again at every tick.
  const styleText = useMemo(() => style && JSON.stringify(style), [style]);
  const [resting, setResting] = useState(move.to);
  const [loadedScheme, setLoadedScheme] = useState<MapScheme | null>(null);
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const carriedOut = useRef<Move | null>(null);

  const isLoaded = loadedScheme === scheme;
  useEffect(() => {
    if (!isLoaded || carriedOut.current === move) return;
    carriedOut.current = move;
    const stop = { ...toNative(move.to), duration: move.durationMs };
    if (move.durationMs > 0) camera.current?.flyTo(stop);
    else camera.current?.jumpTo(stop);
  }, [isLoaded, move]);

  async function tap({ lngLat: [lon, lat], point }: PressEvent): Promise<void> {
    if (!map.current) return;
    const [zoom, [named]] = await Promise.all([
      map.current.getZoom(),
      map.current.queryRenderedFeatures(point, { layers: NAME_LAYERS }),
    ]);
    props.onTap({ lat, lon, zoom }, named?.properties?.station);
  }

  if (!styleText) return null;
  return (
    <Map
      // After a change of style, Android puts the layers back in any order.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      mapStyle={styleText}
      accessibilityLabel={props.label}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) => void tap(nativeEvent)}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) props.onGesture();
      }}
      onRegionIsChanging={({ nativeEvent }) =>
        props.onCameraChange(fromNative(nativeEvent))
      }
      onRegionDidChange={({ nativeEvent }) => {
        setResting(fromNative(nativeEvent));
        props.onRest(fromNative(nativeEvent));
      }}
      onDidFinishLoadingStyle={() => setLoadedScheme(scheme)}
      onDidFinishLoadingMap={props.onDrawn}
      onDidFailLoadingMap={props.onFailure}
    >
      <Camera
        ref={camera}
        initialViewState={toNative(resting)}
        minZoom={ZOOM.least}
        maxZoom={ZOOM.most}
      />
      <Images images={IMAGES} />
      {SOURCE_IDS.map((id) => (
        <Source key={id} id={id} scheme={scheme} text={sources[id]} />
      ))}
    </Map>
  );
}

interface SourceProps {
  readonly id: SourceId;
  readonly scheme: MapScheme;
  readonly text: string;
}

const Source = memo(function Source({
  id,
  scheme,
  text,
}: SourceProps): ReactNode {
  const layers = useMemo(() => layersFor(scheme)[id], [scheme, id]);
  return (
    <GeoJSONSource id={id} data={text}>
      {layers.map((layer) => (
        <SteadyLayer
          key={layer.id}
          layer={layer as LayerProps}
          source={id}
          beforeId={isLineSource(id) ? FIRST_LABEL_LAYER : undefined}
        />
      ))}
    </GeoJSONSource>
  );
});

interface SteadyLayerProps {
  readonly layer: LayerProps;
  readonly source: string;
  readonly beforeId?: string;
}

/** `Layer` converts its whole style each time that its source renders. */
const SteadyLayer = memo(function SteadyLayer({
  layer,
  ...rest
}: SteadyLayerProps): ReactNode {
  return <Layer {...layer} {...rest} />;
});
