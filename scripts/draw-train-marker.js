// Draws assets/markers/train.png: a disc with a nose and a cut-out chevron,
// pointing north. It is a signed distance field, so that MapLibre can give it
// any colour, size and outline.
const fs = require('node:fs');
const path = require('node:path');

const { PNG } = require('pngjs');

const SIZE = 64;
const RADIUS = 16;
const NOSE = 22.5;

// MapLibre's encoding: the edge at three quarters of the alpha, 8 pixels in all.
const EDGE = 0.75;
const RANGE = 8;

function toSegment(x, y, [fromX, fromY], [toX, toY]) {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const along = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy);
  const share = Math.min(Math.max(along, 0), 1);
  return Math.hypot(x - fromX - share * dx, y - fromY - share * dy);
}

/** Pixels outside the shape, at `x` from its axis and `y` ahead of its centre. */
function distance(x, y) {
  const up = RADIUS / NOSE;
  const out = Math.sqrt(1 - up * up);
  const alongFlank = y * out - x * up;
  let body = x * out + y * up - RADIUS;
  if (alongFlank < 0) body = Math.hypot(x, y) - RADIUS;
  if (alongFlank > NOSE * out) body = Math.hypot(x, y - NOSE);
  const chevron = toSegment(x, y, [0, 6], [7, -2]) - 2.3;
  return Math.max(body, -chevron);
}

const image = new PNG({ width: SIZE, height: SIZE });
for (let row = 0; row < SIZE; row++) {
  for (let column = 0; column < SIZE; column++) {
    const outside = distance(
      Math.abs(column + 0.5 - SIZE / 2),
      SIZE / 2 - row - 0.5
    );
    const alpha = Math.min(Math.max(EDGE - outside / RANGE, 0), 1);
    image.data[(row * SIZE + column) * 4 + 3] = Math.round(alpha * 255);
  }
}
fs.writeFileSync(
  path.join(__dirname, '../assets/markers/train.png'),
  PNG.sync.write(image)
);
