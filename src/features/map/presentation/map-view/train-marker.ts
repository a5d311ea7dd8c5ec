/** A signed distance field, drawn by scripts/draw-train-marker.js. */
export const TRAIN_MARKER: number = require('@/assets/markers/train.png');
