import type { Scheme } from '@/core/theme';

import type { Camera } from '../../domain/camera';
import type { CameraMove } from '../../domain/camera-controller';

/** These run under the basemap's place names. */
const LINE_SOURCES = ['network', 'detail', 'route', 'piece'] as const;

/**
 * From the bottom up. `numbers` repeats `dots`, since a glyph that fails to
 * load can hide its whole source. A label gives way to what lies above it.
 */
export const SOURCE_IDS = [
  ...LINE_SOURCES,
  'numbers',
  'stations',
  'stops',
  'marks',
  'dots',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const isLineSource = (id: SourceId): boolean =>
  LINE_SOURCES.some((line) => line === id);

export const TRAIN_ICON = 'train';

/** The contract of the phone's map and the browser's. */
export interface MapViewProps {
  readonly scheme: Scheme;
  /** The market whose towns are named first. */
  readonly marketCode: string;
  /** Spoken for the map as a whole. */
  readonly label: string;
  /** GeoJSON text. Only a source whose text has changed is sent again. */
  readonly sources: Readonly<Record<SourceId, string>>;
  /** Where the map starts; each new object is then carried out once. */
  readonly move: CameraMove;
  readonly onCameraChange: (camera: Camera) => void;
  /** In a browser, a move now would cancel the gesture that is about to begin. */
  readonly onPressChange: (isPressed: boolean) => void;
  /** The user has begun to move the map; `onRest` follows. */
  readonly onGesture: () => void;
  readonly onRest: (camera: Camera) => void;
  /**
   * The place tapped, with the zoom; and the station whose name was hit.
   * Returns whether that opened something.
   */
  readonly onTap: (tap: Camera, namedStation?: string) => boolean;
  readonly onLongPress: (press: Camera) => void;
  /** The dots are on screen, so heavier sources may follow. */
  readonly onDrawn: () => void;
  readonly onFailure: () => void;
}
