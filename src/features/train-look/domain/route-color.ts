import type { Train } from '@/features/timetable/domain';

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

export const ROUTE_COLORS: readonly string[] = Object.values(PALETTE);

/** Amtrak gives all routes one colour. Those that share track differ here. */
const AMTRAK: Readonly<Record<keyof typeof PALETTE, readonly string[]>> = {
  blue: [
    'Amtrak Mardi Gras Service',
    'Empire Builder',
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
  Object.entries(AMTRAK).flatMap(([name, routes]) =>
    routes.map((route) => [route, PALETTE[name as keyof typeof PALETTE]])
  )
);

/** The band of brightness, out of 255, that shows on both maps. */
const DARKEST = 85;
const LIGHTEST = 150;

/** The feed's "RRGGBB", lightened or darkened into the band. */
function toned(hex: string): string {
  const value = parseInt(hex, 16);
  const channels = [value >> 16, (value >> 8) & 0xff, value & 0xff] as const;
  const luma = 0.299 * channels[0] + 0.587 * channels[1] + 0.114 * channels[2];
  const shade = Math.min(1, LIGHTEST / luma);
  const tint = luma < DARKEST ? (DARKEST - luma) / (255 - luma) : 0;
  let rgb = 1;
  for (const channel of channels) {
    rgb = rgb * 256 + Math.round(channel * shade + (255 - channel) * tint);
  }
  return `#${rgb.toString(16).slice(1).toUpperCase()}`;
}

function hashed(name: string): string {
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
    ? toned(colour)
    : (BY_ROUTE.get(routeName) ?? hashed(routeName));
}
