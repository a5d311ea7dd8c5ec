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
  '%s text reads on every background',
  (_, colors) => {
    // A mid grey is darker than any light map, and lighter than any dark one.
    const plain = [
      colors.background,
      colors.card,
      over(colors.blurTint, '#808080'),
    ];
    const fills = [
      ...plain,
      ...plain.slice(0, 2).map((fill) => over(colors.block, fill)),
    ];
    const pairs = Object.entries(colors.foreground).flatMap(([tone, text]) =>
      [...fills, colors.tint[tone]].map((fill) => [text, fill])
    );
    pairs.push(
      [colors.onPrimary, colors.primary],
      [colors.foreground.text, colors.raised]
    );
    expect(pairs.filter(([text, fill]) => contrast(text, fill) < 4.5)).toEqual(
      []
    );
  }
);

test.each(['#FFFF00', '#777777', '#0772FF', '#102040'])(
  'text reads on %s',
  (fill) => {
    expect(contrast(textColorOn(fill), fill)).toBeGreaterThanOrEqual(4.5);
  }
);
