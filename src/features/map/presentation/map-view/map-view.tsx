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
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Scheme } from '@/core/theme';

import { ZOOM } from '../../domain/zooms';
import { layerAbove } from './layer-order';
import { layersFor, NAME_LAYERS } from './layers';
import {
  type MapViewProps,
  SOURCE_IDS,
  type SourceId,
  TRAIN_ICON,
} from './map-view-props';
import { TRAIN_MARKER } from './train-marker';
import { useBasemap } from './use-basemap';
import { useNativeCamera } from './use-native-camera';

const IMAGES = { [TRAIN_ICON]: { source: TRAIN_MARKER, sdf: true } };

export default function MapView(props: MapViewProps): ReactNode {
  const { scheme, sources } = props;
  const style = useBasemap(scheme, props.marketCode, props.onFailure);
  // As text, or the map would turn it into text again at every tick.
  const styleText = useMemo(() => style && JSON.stringify(style), [style]);
  const [loadedScheme, setLoadedScheme] = useState<Scheme | null>(null);
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const { resting, events } = useNativeCamera(
    camera,
    props,
    loadedScheme === scheme
  );

  async function tap({ lngLat: [lon, lat], point }: PressEvent): Promise<void> {
    if (!map.current) return;
    const [zoom, [named]] = await Promise.all([
      map.current.getZoom(),
      map.current.queryRenderedFeatures(point, { layers: NAME_LAYERS }),
    ]);
    props.onTap({ lat, lon, zoom }, named?.properties?.station);
  }

  async function longPress({ lngLat: [lon, lat] }: PressEvent): Promise<void> {
    if (!map.current) return;
    props.onLongPress({ lat, lon, zoom: await map.current.getZoom() });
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
      onLongPress={({ nativeEvent }) => void longPress(nativeEvent)}
      {...events}
      onDidFinishLoadingStyle={() => {
        setLoadedScheme(scheme);
        // The dots came with the style, and are drawn on another thread.
        props.onDrawn();
      }}
      onDidFailLoadingMap={props.onFailure}
    >
      <Camera
        ref={camera}
        initialViewState={resting}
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
  readonly scheme: Scheme;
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
        <MemoLayer
          key={layer.id}
          layer={layer as LayerProps}
          source={id}
          beforeId={layerAbove(id)}
        />
      ))}
    </GeoJSONSource>
  );
});

interface MemoLayerProps {
  readonly layer: LayerProps;
  readonly source: string;
  readonly beforeId?: string;
}

/** `Layer` converts its whole style each time that its source renders. */
const MemoLayer = memo(function MemoLayer({
  layer,
  ...rest
}: MemoLayerProps): ReactNode {
  return <Layer {...layer} {...rest} />;
});
