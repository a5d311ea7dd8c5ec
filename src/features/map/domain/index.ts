export { createDotSerializer } from './dots';
export { dotBoundsFor } from './dot-bounds';
export { FRAME_PERIOD, ZOOM } from './zooms';
