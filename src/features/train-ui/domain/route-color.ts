import {
  type ColorName,
  colorNameOf,
  type Train,
} from '@train-timetable-map/timetable';

/**
 * Each stands out at 3:1 on the light map and on the dark one. Neighbours are
 * far apart in hue, because names such as S1 and S2 hash to neighbours.
 */
const PALETTE: Readonly<Record<ColorName, string>> = {
  blue: '#1F6FE5',
  orange: '#C65102',
  teal: '#00838A',
  magenta: '#C92C9B',
  green: '#23853A',
  violet: '#8555E8',
  gold: '#B08500',
  sky: '#1596D1',
  red: '#DA2F35',
  olive: '#6F9412',
  slate: '#62748F',
  rose: '#E35D82',
  brown: '#986A48',
};

const ROUTE_COLORS: readonly string[] = Object.values(PALETTE);

/** The band of luminance that stands out on both maps. */
const DARKEST = 0.16;
const LIGHTEST = 0.26;
/** Close enough to sRGB's curve for that. */
const GAMMA = 2.2;

/** The feed's "RRGGBB", lightened or darkened into the band. */
function withMapContrast(hex: string): string {
  const light = [0, 2, 4].map(
    (at) => (parseInt(hex.slice(at, at + 2), 16) / 255) ** GAMMA
  );
  const luminance =
    0.2126 * light[0]! + 0.7152 * light[1]! + 0.0722 * light[2]!;
  const shade = Math.min(1, LIGHTEST / luminance);
  const tint =
    luminance < DARKEST ? (DARKEST - luminance) / (1 - luminance) : 0;
  let rgb = 1;
  for (const channel of light) {
    const mixed = channel * shade + (1 - channel) * tint;
    rgb = rgb * 256 + Math.round(255 * mixed ** (1 / GAMMA));
  }
  return `#${rgb.toString(16).slice(1).toUpperCase()}`;
}

function colorByHash(name: string): string {
  let index = 0;
  for (let i = 0; i < name.length; i++) {
    index = (index * 7 + name.charCodeAt(i)) % ROUTE_COLORS.length;
  }
  return ROUTE_COLORS[index]!;
}

/** "#RRGGBB" for the train's route, the same in light and dark. */
export function routeColor({
  routeName,
  colour,
}: Pick<Train, 'routeName' | 'colour'>): string {
  if (colour) return withMapContrast(colour);
  const name = colorNameOf(routeName);
  return name ? PALETTE[name] : colorByHash(routeName);
}
