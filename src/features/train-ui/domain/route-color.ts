import type { Train } from '@train-timetable-map/timetable';

/**
 * Each stands out at 3:1 on the light map and on the dark one. Neighbours are
 * far apart in hue, because names such as S1 and S2 hash to neighbours.
 */
const PALETTE = {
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
} as const;

const ROUTE_COLORS: readonly string[] = Object.values(PALETTE);

/** Amtrak's routes, so that no two that share track are alike; and InterCity. */
const ROUTES_BY_COLOR: Readonly<
  Record<keyof typeof PALETTE, readonly string[]>
> = {
  blue: [
    'Amtrak Mardi Gras Service',
    'Empire Builder',
    'IC',
    'Northeast Regional',
    'Wolverine',
  ],
  orange: [
    'Amtrak Hartford Line',
    'Ethan Allen Express',
    'Piedmont',
    'Southwest Chief',
  ],
  teal: ['Carl Sandburg', 'Downeaster', 'Vermonter'],
  magenta: [
    'Adirondack',
    'Carolinian',
    'Hiawatha Service',
    'Illinois Zephyr',
    'Valley Flyer',
  ],
  green: [
    'Amtrak Cascades',
    'Crescent',
    'Illini',
    'Lincoln Service Missouri River Runner',
  ],
  violet: [
    'California Zephyr',
    'Empire Service',
    'Silver Meteor',
    'Texas Eagle',
  ],
  gold: ['Borealis', 'Palmetto', 'Saluki', 'Sunset Limited'],
  sky: [
    'Floridian',
    'Keystone Service',
    'Missouri River Runner',
    'Pacific Surfliner',
  ],
  red: ['Acela', 'City of New Orleans', 'Winter Park Express'],
  olive: [
    'Auto Train',
    'Capitol Corridor',
    'Heartland Flyer',
    'Lake Shore Limited',
  ],
  slate: ['Maple Leaf', 'Pere Marquette'],
  rose: ['Blue Water', 'Coast Starlight', 'Lincoln Service', 'Pennsylvanian'],
  brown: ['Cardinal'],
};

const BY_ROUTE = new Map(
  Object.entries(ROUTES_BY_COLOR).flatMap(([name, routes]) =>
    routes.map((route) => [route, PALETTE[name as keyof typeof PALETTE]])
  )
);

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
  return colour
    ? withMapContrast(colour)
    : (BY_ROUTE.get(routeName) ?? colorByHash(routeName));
}
