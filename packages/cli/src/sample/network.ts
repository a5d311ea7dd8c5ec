/** Name, latitude, longitude and zone. The cities are real; nothing else is. */
type City = readonly [string, number, number, string];

const ET = 'America/New_York';
const CT = 'America/Chicago';
const MT = 'America/Denver';
const PT = 'America/Los_Angeles';

export const CITIES = {
  albuquerque: ['Albuquerque, NM', 35.082, -106.648, MT],
  atlanta: ['Atlanta, GA', 33.799, -84.393, ET],
  austin: ['Austin, TX', 30.27, -97.757, CT],
  bakersfield: ['Bakersfield, CA', 35.372, -119.008, PT],
  baltimore: ['Baltimore, MD', 39.307, -76.616, ET],
  barstow: ['Barstow, CA', 34.905, -117.025, PT],
  birmingham: ['Birmingham, AL', 33.512, -86.807, CT],
  boston: ['Boston, MA', 42.352, -71.055, ET],
  charleston: ['Charleston, SC', 32.875, -79.998, ET],
  charlotte: ['Charlotte, NC', 35.241, -80.823, ET],
  chicago: ['Chicago, IL', 41.879, -87.639, CT],
  cleveland: ['Cleveland, OH', 41.506, -81.696, ET],
  dallas: ['Dallas, TX', 32.776, -96.808, CT],
  denver: ['Denver, CO', 39.753, -105, MT],
  dodgecity: ['Dodge City, KS', 37.752, -100.017, CT],
  eugene: ['Eugene, OR', 44.055, -123.092, PT],
  fargo: ['Fargo, ND', 46.881, -96.785, CT],
  flagstaff: ['Flagstaff, AZ', 35.197, -111.649, 'America/Phoenix'],
  fresno: ['Fresno, CA', 36.738, -119.783, PT],
  grandjunction: ['Grand Junction, CO', 39.065, -108.57, MT],
  harrisburg: ['Harrisburg, PA', 40.262, -76.878, ET],
  havre: ['Havre, MT', 48.555, -109.678, MT],
  jacksonville: ['Jacksonville, FL', 30.366, -81.724, ET],
  kansascity: ['Kansas City, MO', 39.085, -94.585, CT],
  littlerock: ['Little Rock, AR', 34.75, -92.287, CT],
  losangeles: ['Los Angeles, CA', 34.056, -118.237, PT],
  miami: ['Miami, FL', 25.84, -80.203, ET],
  milwaukee: ['Milwaukee, WI', 43.034, -87.917, CT],
  minot: ['Minot, ND', 48.236, -101.299, CT],
  newhaven: ['New Haven, CT', 41.298, -72.927, ET],
  neworleans: ['New Orleans, LA', 29.946, -90.078, CT],
  newyork: ['New York, NY', 40.75, -73.994, ET],
  omaha: ['Omaha, NE', 41.25, -95.927, CT],
  orlando: ['Orlando, FL', 28.526, -81.382, ET],
  philadelphia: ['Philadelphia, PA', 39.956, -75.182, ET],
  pittsburgh: ['Pittsburgh, PA', 40.445, -79.992, ET],
  portland: ['Portland, OR', 45.551, -122.651, PT],
  providence: ['Providence, RI', 41.829, -71.413, ET],
  redding: ['Redding, CA', 40.584, -122.393, PT],
  reno: ['Reno, NV', 39.529, -119.812, PT],
  richmond: ['Richmond, VA', 37.534, -77.429, ET],
  sacramento: ['Sacramento, CA', 38.584, -121.501, PT],
  saintlouis: ['St. Louis, MO', 38.624, -90.204, CT],
  saintpaul: ['St. Paul, MN', 44.948, -93.086, CT],
  saltlakecity: ['Salt Lake City, UT', 40.762, -111.908, MT],
  sanantonio: ['San Antonio, TX', 29.419, -98.478, CT],
  savannah: ['Savannah, GA', 32.083, -81.148, ET],
  seattle: ['Seattle, WA', 47.598, -122.33, PT],
  spokane: ['Spokane, WA', 47.656, -117.415, PT],
  springfield: ['Springfield, IL', 39.802, -89.651, CT],
  toledo: ['Toledo, OH', 41.638, -83.542, ET],
  washington: ['Washington, DC', 38.897, -77.006, ET],
} as const satisfies Record<string, City>;

export interface SampleRoute {
  readonly name: string;
  /** Hours between departures from either end. */
  readonly everyHours: number;
  readonly cities: readonly (keyof typeof CITIES)[];
}

// prettier-ignore
export const ROUTES: readonly SampleRoute[] = [
  { name: 'Sandpiper', everyHours: 1, cities: ['boston', 'providence', 'newhaven', 'newyork', 'philadelphia', 'baltimore', 'washington'] },
  { name: 'Kingfisher', everyHours: 4, cities: ['newyork', 'philadelphia', 'harrisburg', 'pittsburgh', 'cleveland', 'toledo', 'chicago'] },
  { name: 'Spoonbill', everyHours: 6, cities: ['washington', 'richmond', 'charleston', 'savannah', 'jacksonville', 'orlando', 'miami'] },
  { name: 'Mockingbird', everyHours: 6, cities: ['washington', 'richmond', 'charlotte', 'atlanta', 'birmingham', 'neworleans'] },
  { name: 'Scissortail', everyHours: 6, cities: ['chicago', 'springfield', 'saintlouis', 'littlerock', 'dallas', 'austin', 'sanantonio'] },
  { name: 'Meadowlark', everyHours: 8, cities: ['chicago', 'omaha', 'denver', 'grandjunction', 'saltlakecity', 'reno', 'sacramento'] },
  { name: 'Cactus Wren', everyHours: 8, cities: ['saintlouis', 'kansascity', 'dodgecity', 'albuquerque', 'flagstaff', 'barstow', 'losangeles'] },
  { name: 'Snow Goose', everyHours: 8, cities: ['chicago', 'milwaukee', 'saintpaul', 'fargo', 'minot', 'havre', 'spokane', 'seattle'] },
  { name: 'Osprey', everyHours: 4, cities: ['seattle', 'portland', 'eugene', 'redding', 'sacramento'] },
  { name: 'Quail', everyHours: 3, cities: ['sacramento', 'fresno', 'bakersfield', 'losangeles'] },
];
