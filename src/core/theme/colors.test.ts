import { COLORS } from './colors';
import { contrast, textColorOn } from './contrast';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function over(rgba, hex) {
  const top = rgba.match(/[\d.]+/g).map(Number);
  const mixed = channels(hex).map((value, at) =>
    Math.round(top[at] * top[3] + value * (1 - top[3]))
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test.each(Object.entries(COLORS))(
  '%s text reads on every ground',
  (_, colors) => {
    // Frost is judged over a mid grey, darker than any light map and vice versa.
    const plain = [colors.ground, colors.card, over(colors.frost, '#808080')];
    const grounds = [
      ...plain,
      ...plain.slice(0, 2).map((ground) => over(colors.block, ground)),
    ];
    const pairs = Object.entries(colors.ink).flatMap(([tone, ink]) =>
      [...grounds, colors.wash[tone]].map((ground) => [ink, ground])
    );
    pairs.push(
      [colors.onPrimary, colors.primary],
      [colors.ink.text, colors.raised]
    );
    expect(
      pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)
    ).toEqual([]);
  }
);

test.each(['#FFFF00', '#777777', '#0772FF', '#102040'])(
  'ink reads on %s',
  (fill) => {
    expect(contrast(textColorOn(fill), fill)).toBeGreaterThanOrEqual(4.5);
  }
);
