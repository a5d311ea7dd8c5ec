/**
 * Mocks @maplibre/maplibre-react-native, which needs a phone. Each part
 * renders a view that carries its props, so tests can read the same sources
 * and layers that the phone is given:
 *
 *   jest.mock('@maplibre/maplibre-react-native', () => require('…/maplibre-mock'));
 */
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The map's state and what it was told, for a test to set and to read. */
export const native = {
  zoom: 0,
  /** What `queryRenderedFeatures` finds. */
  underTap: [],
  moves: [],
};

export function Map({ ref, children, ...props }) {
  useImperativeHandle(ref, () => ({
    getZoom: async () => native.zoom,
    queryRenderedFeatures: async () => native.underTap,
  }));
  useEffect(() => {
    props.onDidFinishLoadingStyle();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a map loads once
  }, []);
  return (
    <View testID="native-map" {...props}>
      {children}
    </View>
  );
}

export function Camera({ ref, ...props }) {
  const move = (stop) => native.moves.push(stop);
  useImperativeHandle(ref, () => ({ flyTo: move, jumpTo: move }));
  return <View testID="native-camera" {...props} />;
}

export const Images = (props) => <View testID="native-images" {...props} />;

export const GeoJSONSource = ({ id, ...props }) => (
  <View testID={`source-${id}`} {...props} />
);

export const Layer = (props) => <View testID="native-layer" spec={props} />;
