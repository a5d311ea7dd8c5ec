import {
  memo,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState, ErrorBoundary } from '@/core/components';
import { useT } from '@/core/i18n';
import { useScheme } from '@/core/theme';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import { BASEMAP_PALETTES } from '../../basemap/palette';
import type { Camera, Frame } from '../../domain/camera';
import type { CameraController } from '../../domain/camera-controller';
import type { Selection } from '../../domain/selection';
import { selectionAt, trackAt } from '../../domain/tap';
import { MapView } from '../map-view';
import { Prerender } from './_prerender';
import { useCameraTarget } from './_use-camera-target';
import { useMapSources } from './_use-map-sources';

interface Props {
  readonly controller: CameraController;
  readonly frame: Frame;
  readonly selection: Selection;
  readonly onSelect: (selection: Selection) => void;
}

/** All that renders at a tick. */
export const LiveMap = memo(function LiveMap({
  controller,
  frame,
  selection: opened,
  onSelect,
}: Props): ReactNode {
  const t = useT();
  const scheme = useScheme();
  const market = useMarket();
  const snapshot = useSnapshotIfReady();
  const move = useStore(controller, (state) => state.move);
  const [status, setStatus] = useState<'loading' | 'drawn' | 'failed'>(
    'loading'
  );
  // The sheet answers a tap first, and the map follows.
  const selection = useDeferredValue(opened);
  const content = useMapSources(controller, selection, status === 'drawn');
  useEffect(() => controller.setFrame(frame), [controller, frame]);
  useCameraTarget(controller, selection, content.chosenPlace);

  function select(meant: Selection): boolean {
    if (meant.kind !== 'none') onSelect(meant);
    return meant.kind !== 'none';
  }

  const selectTrack = (at: Camera): boolean =>
    snapshot !== null && select(trackAt(snapshot.timetable, at));

  function tap(at: Camera, namedStation?: string): boolean {
    if (!snapshot) return false;
    const stations = content.stationsAt(at.zoom);
    return (
      select(selectionAt(snapshot.timetable, at, content.dots, stations)) ||
      (namedStation
        ? select({ kind: 'station', id: namedStation })
        : selectTrack(at))
    );
  }

  const { top, bottom, left } = frame;
  const failure = (
    <View style={[styles.failure, { top, bottom, left }]}>
      <EmptyState
        icon="map"
        title={t('map.failed.title')}
        message={t('map.failed.message')}
      />
    </View>
  );
  const backgroundColor = BASEMAP_PALETTES[scheme].land;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {status === 'failed' ? (
        failure
      ) : (
        <ErrorBoundary fallback={failure}>
          <MapView
            scheme={scheme}
            marketCode={market.code}
            label={t('map.label')}
            sources={content.sources}
            move={move}
            onPressChange={controller.onPressChange}
            onGesture={controller.onGesture}
            onCameraChange={controller.onCameraChange}
            onRest={controller.onRest}
            onTap={tap}
            onLongPress={selectTrack}
            onDrawn={() => setStatus('drawn')}
            onFailure={() => setStatus('failed')}
          />
        </ErrorBoundary>
      )}
      {status === 'drawn' && snapshot && (
        <Prerender sample={content.dots[0]?.[0]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  failure: { position: 'absolute', right: 0, justifyContent: 'center' },
});
