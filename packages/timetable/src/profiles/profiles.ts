import type { MarketCode } from '../markets/market';
import type { TrainName } from '../schedule/schedule';
import { AMTRAK_PROFILE } from './amtrak/profile';
import {
  capture,
  digitsOf,
  isBus,
  lineOf,
  titleCased,
  train,
  unpadded,
  words,
} from './naming';
import type { Profile, StationNames } from './profile';
import { labelBelgianStation, labelGermanStation } from './station-names';
import { viaTrainName } from './via-names';

const namedOnly = (name: string): StationNames => ({
  name,
  code: '',
  aliases: [],
});

export const PLAIN_PROFILE: Profile = {
  nameTrain: (trip, route) => train(lineOf(route), trip('trip_short_name')),
  labelStation: ({ name, code }) => ({ name, code, aliases: [] }),
};

/** What most markets need: a category, a number, and no code worth showing. */
const COMMON: Profile = {
  isTrainRoute: ({ shortName }) => !isBus(shortName),
  nameTrain: (trip, route) =>
    train(lineOf(route), unpadded(trip('trip_short_name'))),
  labelStation: ({ name }) => namedOnly(name),
};

/** SNCF's stop ids name the brand: "StopPoint:OCETGV INOUI-87686006". */
function brandSncfTrain(name: TrainName, stopId: string): TrainName | null {
  const brand = capture(stopId, /^StopPoint:OCE(.+)-\d+$/);
  if (/^(Car|Bus)\b/i.test(brand)) return null;
  const named = train(brand.replace(/^Train /, '') || 'SNCF', name.number);
  return { ...named, routeName: name.routeName || named.routeName };
}

/** "VYG:ServiceJourney:139_…", "FLT:ServiceJourney:1-2-3707-…", "NSB:…:1-1316-2266". */
function norwegianNumber(tripId: string): string | null {
  const journey = capture(tripId, /ServiceJourney:(.*)/);
  if (/^B(US|\d+)-/.test(journey)) return null;
  const [first = '', , third = ''] = journey.split(/[-_]/);
  return capture(/^(FLT|NSB):/.test(tripId) ? third : first, /^(\d{1,5})$/);
}

export const PROFILES: Readonly<Record<MarketCode, Profile>> = {
  US: AMTRAK_PROFILE,
  PL: {
    ...COMMON,
    // trip_short_name is "1628 Mickiewicz"; newer editions also split it.
    nameTrain: (trip, route) => {
      const label = trip('trip_short_name');
      if (isBus(label) || /^BUS/.test(trip('plk_category_code'))) return null;
      const routeName = lineOf(route);
      const number = digitsOf(trip('plk_train_number') || label);
      const title = label || words(number, trip('plk_train_name'));
      return { ...train(routeName, title), number };
    },
    cutsTrains: true,
  },
  BE: {
    ...COMMON,
    // TRN is the category of trains that have none.
    nameTrain: (trip, route) =>
      train(
        route.shortName === 'TRN' ? route.agency : lineOf(route),
        unpadded(trip('trip_short_name'))
      ),
    labelStation: labelBelgianStation,
  },
  DE: { ...COMMON, labelStation: labelGermanStation },
  NL: {
    ...COMMON,
    isTrainRoute: ({ agencyId, shortName }) =>
      agencyId.startsWith('IFF:') && !/ipv trein/i.test(shortName),
  },
  FR: {
    ...COMMON,
    nameTrain: (trip, route) => {
      const [, inId = '', mode] =
        /^OCE[A-Z]{2}(\d+)([FR])/.exec(trip('trip_id')) ?? [];
      if (mode === 'R') return null;
      const number = unpadded(
        capture(trip('trip_headsign'), /^(\d+)$/) ||
          inId ||
          trip('trip_short_name')
      );
      // Trains on no known line have a route named "INCONNU" and "-".
      const routeName = route.longName || lineOf(route);
      return {
        ...train('SNCF', number),
        routeName: routeName === '-' ? '' : routeName,
      };
    },
    rename: brandSncfTrain,
    labelStation: ({ name }) => namedOnly(name.replace(/^Gare de /, '')),
  },
  ES: {
    ...COMMON,
    // Cercanías has the number only inside its ids: "1089D27203C4a".
    nameTrain: (trip, route) =>
      train(
        lineOf(route),
        unpadded(
          trip('trip_short_name') ||
            capture(trip('trip_id'), /^\d{4}[A-Z](\d{5})/)
        )
      ),
  },
  FI: {
    ...COMMON,
    // "IC 22", or a commuter line with its number: "K (HL 9391)".
    nameTrain: (trip, route) => {
      const label = trip('trip_short_name');
      const line = capture(label, /^([A-Za-z]+)/) || lineOf(route);
      return train(line, capture(label, /(\d+)\)?$/));
    },
  },
  CA: {
    ...COMMON,
    nameTrain: (trip, route) => {
      const number = trip('trip_short_name');
      const brand = viaTrainName(number) ?? (route.shortName || route.agency);
      return {
        ...train(brand, number),
        routeName: route.longName || lineOf(route),
      };
    },
    labelStation: PLAIN_PROFILE.labelStation,
  },
  GB: {
    // Trains go by operator and destination; the number is a service's code.
    nameTrain: (trip, { agency }) => ({
      number:
        trip('trip_short_name') || trip('realtime_trip_id').split(':')[0]!,
      routeName: agency,
      fullName: [agency, trip('trip_headsign')].filter(Boolean).join(' – '),
    }),
    labelStation: ({ id, name, code }) => ({
      name,
      code: [id, code].find((text) => /^[A-Z]{3}$/.test(text)) ?? '',
      aliases: [],
    }),
    codeNamesStation: true,
  },
  CH: COMMON,
  NO: {
    ...COMMON,
    nameTrain: (trip, route) => {
      const number = norwegianNumber(trip('trip_id'));
      if (number === null) return null;
      const line =
        /^\d+$/.test(route.shortName) && !route.longName
          ? route.agency
          : lineOf(route);
      return train(line, trip('trip_short_name') || number);
    },
  },
  AT: {
    ...COMMON,
    // "RJX 765", on a route that is a line of that category, such as "REX 1",
    // or else a page of the timetable book, such as "A-1".
    nameTrain: (trip, route) => {
      const label = trip('trip_short_name');
      const category = capture(label, /^(\D+?) ?\d/);
      const line = lineOf(route).replace(/ -$/, '');
      const routeName = line.startsWith(category) ? line : category;
      const fullName = /^\D/.test(label) ? label : words(routeName, label);
      return { number: capture(label, /(\d+)$/), routeName, fullName };
    },
    cutsTrains: true,
  },
  IT: {
    ...COMMON,
    isTrainRoute: ({ shortName }) => !isBus(shortName) && shortName !== 'FL',
    // Trenord starts its ids with the number.
    nameTrain: (trip, route) =>
      train(
        lineOf(route),
        capture(trip('trip_short_name'), /0*(\d+)$/) ||
          capture(trip('trip_id'), /^0*(\d{1,5})(?!\d)/)
      ),
    labelStation: ({ name }) => namedOnly(titleCased(name)),
  },
  HR: {
    ...COMMON,
    // A route's name is often not where its trains go.
    nameTrain: (trip) => train('HŽPP', unpadded(trip('trip_short_name'))),
  },
  IE: {
    ...COMMON,
    nameTrain: (trip, { shortName, longName, agency }) => {
      const code = trip('trip_short_name');
      if (isBus(code)) return null;
      const brand = /^(rail)?$/i.test(shortName) ? agency : shortName;
      return { ...train(brand, code), routeName: longName || brand };
    },
  },
  PT: COMMON,
  SE: {
    ...COMMON,
    // Each train is a route, named by its number.
    nameTrain: (trip, { shortName, longName, agency }) =>
      train(agency, digitsOf(trip('trip_short_name') || shortName || longName)),
  },
  AU: {
    ...COMMON,
    // Melbourne's suburban trains are an "urban railway".
    extraRailType: 400,
    isTrainRoute: ({ id }) => !id.endsWith('-R:'),
    // The run ends the id: "…-1234" in Victoria, "…-DB27" in Queensland.
    nameTrain: (trip, route) =>
      train(
        route.shortName.length > 4
          ? route.shortName
          : route.longName || lineOf(route),
        trip('trip_short_name') ||
          capture(trip('trip_id'), /[-_.]([A-Z\d]{4})$/)
      ),
    // Victoria's 1 is V/Line, 2 Metro Trains and 10 The Overland.
    ignoredZips: /(^|\/)(?!(1|2|10)\/)\d+\/google_transit\.zip$/,
  },
};
