/** Amtrak's routes, so that no two that share track are alike; and InterCity. */
const ROUTES_BY_COLOR = {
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

export type ColorName = keyof typeof ROUTES_BY_COLOR;

const BY_ROUTE = new Map(
  Object.entries(ROUTES_BY_COLOR).flatMap(([name, routes]) =>
    routes.map((route) => [route, name as ColorName])
  )
);

/** For a route whose feed gives it no colour. */
export const colorNameOf = (routeName: string): ColorName | undefined =>
  BY_ROUTE.get(routeName);
