import type { FeedSource, Market, MarketCode } from './market';

// Expo writes these into the bundle, where anyone can read them.
const BELGIAN_KEY = process.env.EXPO_PUBLIC_BELGIAN_MOBILITY_KEY;
const IRISH_KEY = process.env.EXPO_PUBLIC_NTA_KEY;

const CLIENT = 'train-timetable-map';
const CC_BY = 'CC BY 4.0';

const BELGIAN_MIRROR =
  'https://gtfs.flatturtle.cloud/sncb-nmbs/_latest/sncb-nmbs-gtfs.zip';
const BELGIAN_HOST = `https://api-management-${BELGIAN_KEY ? 'opendata' : 'discovery'}-production.azure-api.net`;
const BELGIAN_HEADERS = BELGIAN_KEY
  ? { 'bmc-partner-key': BELGIAN_KEY }
  : undefined;
const DIGITRAFFIC_HEADERS = { 'Digitraffic-User': CLIENT };
const OVAPI_HEADERS = { 'User-Agent': CLIENT };
const PFAEDLED =
  'https://github.com/catenarytransit/pfaedled-gtfs-actions/releases/download/latest';

const gtfsDe = (id: string, name: string): FeedSource => ({
  id,
  name,
  urls: [`https://download.gtfs.de/germany/${id}_free/latest.zip`],
  credit: 'gtfs.de, with data from DELFI e.V.',
  licence: CC_BY,
  homepage: 'https://gtfs.de',
});

const renfe = (id: string, name: string, path: string): FeedSource => ({
  id,
  name,
  urls: [`https://ssl.renfe.com/${path}`],
  credit: 'Renfe',
  licence: CC_BY,
  homepage: 'https://data.renfe.com',
});

const entur = (id: string, name: string): FeedSource => ({
  id,
  name,
  urls: [
    `https://storage.googleapis.com/marduk-production/outbound/gtfs/rb_${id}-aggregated-gtfs.zip`,
  ],
  credit: 'Contains data made available by Entur under NLOD',
  licence: 'NLOD 2.0',
  homepage: 'https://developer.entur.org',
});

/** ÖBB names its file after the timetable year, which starts in mid-December. */
function austrianUrls(): string[] {
  const inThreeWeeks = new Date(Date.now() + 21 * 86_400_000).getUTCFullYear();
  return [inThreeWeeks, inThreeWeeks - 1].map(
    (year) =>
      `https://static.web.oebb.at/open-data/soll-fahrplan-gtfs/GTFS_Fahrplan_${year}.zip`
  );
}

const ALERT_INTERVAL_SEC = 900;

const enturUrls = (feed: string): string[] =>
  ['VYG', 'BNR', 'GOA', 'FLT'].map(
    (source) =>
      `https://api.entur.io/realtime/v1/gtfs-rt/${feed}?datasource=${source}`
  );

/** How each feed is spelled is in `profiles/`, which only the import loads. */
export const MARKETS: Readonly<Record<MarketCode, Market>> = {
  US: {
    code: 'US',
    name: 'United States',
    defaultTz: 'America/New_York',
    bounds: [-125, 24.5, -66.9, 49.5],
    distanceTracking: false,
    feeds: [
      {
        id: 'amtrak',
        urls: ['https://content.amtrak.com/content/gtfs/GTFS.zip'],
        credit: 'Amtrak',
        licence: null,
        homepage: 'https://www.amtrak.com',
      },
    ],
    realtime: null,
    isTimetableOnly: true,
  },
  PL: {
    code: 'PL',
    name: 'Poland',
    defaultTz: 'Europe/Warsaw',
    bounds: [14.1, 49, 24.2, 54.9],
    distanceTracking: true,
    feeds: [
      {
        id: 'polish-trains',
        urls: [
          'https://mkuran.pl/gtfs/polish_trains.zip',
          'https://gtfs.kasznia.net/static/polish-trains.zip',
        ],
        credit:
          'PKP Polskie Linie Kolejowe S.A., processed by Mikołaj Kuranowski',
        licence: 'PKP PLK re-use terms',
        homepage: 'https://mkuran.pl/gtfs/',
      },
    ],
    realtime: {
      urls: ['https://mkuran.pl/gtfs/polish_trains/updates.pb'],
      intervalSec: 120,
    },
  },
  BE: {
    code: 'BE',
    name: 'Belgium',
    defaultTz: 'Europe/Brussels',
    bounds: [2.5, 49.5, 6.4, 51.5],
    distanceTracking: true,
    feeds: [
      {
        id: 'nmbs-sncb',
        urls: [
          'https://api-management-discovery-production.azure-api.net/api/gtfs/feed/nmbssncb/static',
          'https://opendata-discovery-gtfs-static.api.production.belgianmobility.io/api/gtfs/feed/nmbssncb/static',
          BELGIAN_MIRROR,
        ],
        quotaFreeUrl: BELGIAN_MIRROR,
        credit: 'Source: NMBS-SNCB - Open Data',
        licence: CC_BY,
        homepage: 'https://data.belgianmobility.io',
      },
    ],
    realtime: {
      urls: [
        `${BELGIAN_HOST}/api/gtfs/feed/nmbssncb/rt/trip-update?format=protobuf`,
      ],
      headers: BELGIAN_HEADERS,
      // Without a key a day allows 100 calls, and the timetable takes two.
      intervalSec: BELGIAN_KEY ? 60 : 890,
    },
    alerts: BELGIAN_KEY
      ? {
          urls: [
            `${BELGIAN_HOST}/api/gtfs/feed/nmbssncb/rt/alert?format=protobuf`,
          ],
          headers: BELGIAN_HEADERS,
          intervalSec: ALERT_INTERVAL_SEC,
        }
      : undefined,
  },
  DE: {
    code: 'DE',
    name: 'Germany',
    defaultTz: 'Europe/Berlin',
    bounds: [5.9, 47.3, 15, 55],
    distanceTracking: true,
    feeds: [gtfsDe('fv', 'ICE/IC/EC'), gtfsDe('rv', 'RE/RB/S-Bahn')],
    realtime: null,
  },
  NL: {
    code: 'NL',
    name: 'Netherlands',
    defaultTz: 'Europe/Amsterdam',
    bounds: [3.4, 50.75, 7.2, 53.5],
    distanceTracking: true,
    feeds: [
      {
        id: 'ovapi',
        urls: ['https://gtfs.ovapi.nl/nl/gtfs-nl.zip'],
        headers: OVAPI_HEADERS,
        credit: 'OVapi; track © OpenStreetMap contributors',
        licence: 'CC0; track ODbL',
        homepage: 'https://gtfs.ovapi.nl',
      },
    ],
    realtime: {
      urls: ['https://gtfs.ovapi.nl/nl/trainUpdates.pb'],
      headers: OVAPI_HEADERS,
      intervalSec: 60,
    },
    alerts: {
      urls: ['https://gtfs.ovapi.nl/nl/alerts.pb'],
      headers: OVAPI_HEADERS,
      intervalSec: ALERT_INTERVAL_SEC,
    },
  },
  FR: {
    code: 'FR',
    name: 'France',
    defaultTz: 'Europe/Paris',
    bounds: [-4.8, 42.3, 8.2, 51.1],
    distanceTracking: true,
    feeds: [
      {
        id: 'sncf',
        urls: [
          'https://eu.ftp.opendatasoft.com/sncf/plandata/Export_OpenData_SNCF_GTFS_NewTripId.zip',
          'https://www.data.gouv.fr/api/1/datasets/r/9ae758ec-cd7a-40cd-a890-bb3963224942',
        ],
        credit: 'SNCF Voyageurs',
        licence: 'ODbL',
        homepage: 'https://transport.data.gouv.fr',
      },
    ],
    realtime: {
      urls: [
        'https://proxy.transport.data.gouv.fr/resource/sncf-gtfs-rt-trip-updates',
      ],
      intervalSec: 120,
    },
    alerts: {
      urls: [
        'https://proxy.transport.data.gouv.fr/resource/sncf-gtfs-rt-service-alerts',
      ],
      intervalSec: ALERT_INTERVAL_SEC,
    },
  },
  ES: {
    code: 'ES',
    name: 'Spain',
    defaultTz: 'Europe/Madrid',
    bounds: [-9.3, 36, 3.3, 43.8],
    distanceTracking: true,
    feeds: [
      renfe(
        'long-distance',
        'Renfe AVE/LD/MD',
        'gtransit/Fichero_AV_LD/google_transit.zip'
      ),
      renfe(
        'cercanias',
        'Renfe Cercanías',
        'ftransit/Fichero_CER_FOMENTO/fomento_transit.zip'
      ),
    ],
    realtime: {
      urls: [
        'https://gtfsrt.renfe.com/trip_updates_LD.pb',
        'https://gtfsrt.renfe.com/trip_updates.pb',
      ],
      intervalSec: 60,
    },
    alerts: {
      urls: ['https://gtfsrt.renfe.com/alerts.pb'],
      intervalSec: ALERT_INTERVAL_SEC,
    },
  },
  FI: {
    code: 'FI',
    name: 'Finland',
    defaultTz: 'Europe/Helsinki',
    bounds: [21, 59.8, 31, 67.5],
    distanceTracking: true,
    feeds: [
      {
        id: 'digitraffic',
        urls: [
          'https://rata.digitraffic.fi/api/v1/trains/gtfs-passenger-stops.zip',
          'https://rata.digitraffic.fi/api/v1/trains/gtfs-passenger.zip',
        ],
        headers: DIGITRAFFIC_HEADERS,
        credit: 'Source: Fintraffic / digitraffic.fi, license CC 4.0 BY',
        licence: CC_BY,
        homepage: 'https://www.digitraffic.fi',
      },
    ],
    realtime: {
      urls: ['https://rata.digitraffic.fi/api/v1/trains/gtfs-rt-updates'],
      headers: DIGITRAFFIC_HEADERS,
      intervalSec: 30,
    },
  },
  CA: {
    code: 'CA',
    name: 'Canada',
    defaultTz: 'America/Toronto',
    bounds: [-131, 41.7, -62, 59],
    distanceTracking: true,
    feeds: [
      {
        id: 'via',
        urls: ['https://www.viarail.ca/sites/all/files/gtfs/viarail.zip'],
        credit:
          'VIA Rail. Contains information licensed under the Open Government Licence - Canada',
        licence: 'Open Government Licence - Canada 2.0',
        homepage: 'https://www.viarail.ca',
      },
    ],
    realtime: null,
  },
  GB: {
    code: 'GB',
    name: 'Great Britain',
    defaultTz: 'Europe/London',
    bounds: [-6, 50, 1.8, 58.7],
    distanceTracking: true,
    feeds: [
      {
        id: 'national-rail',
        urls: [
          'https://storage.travelwhiz.app/generated-gtfs/gb-nationalrail.gtfs.zip',
          `${PFAEDLED}/nationalrailuk.zip`,
        ],
        credit:
          'TravelWhiz, National Rail Enquiries; track © OpenStreetMap contributors',
        licence: 'CC BY 4.0 and National Rail terms',
        homepage: 'https://www.nationalrail.co.uk',
      },
    ],
    realtime: null,
  },
  CH: {
    code: 'CH',
    name: 'Switzerland',
    defaultTz: 'Europe/Zurich',
    bounds: [5.95, 45.8, 10.5, 47.8],
    distanceTracking: true,
    feeds: [
      {
        id: 'geops',
        urls: ['https://gtfs.geops.ch/dl/gtfs_train.zip'],
        credit: 'opentransportdata.swiss, converted by geOps',
        licence: 'opentransportdata.swiss terms of use',
        homepage: 'https://opentransportdata.swiss',
      },
    ],
    realtime: null,
  },
  NO: {
    code: 'NO',
    name: 'Norway',
    defaultTz: 'Europe/Oslo',
    bounds: [4.9, 57.9, 18.2, 68.6],
    distanceTracking: true,
    feeds: [
      entur('vyg', 'Vy'),
      entur('sjn', 'SJ Norge'),
      entur('goa', 'Go-Ahead'),
      entur('flt', 'Flytoget'),
    ],
    realtime: {
      urls: enturUrls('trip-updates'),
      headers: { 'ET-Client-Name': CLIENT },
      intervalSec: 60,
    },
    alerts: {
      urls: enturUrls('alerts'),
      headers: { 'ET-Client-Name': CLIENT },
      intervalSec: ALERT_INTERVAL_SEC,
    },
  },
  AT: {
    code: 'AT',
    name: 'Austria',
    defaultTz: 'Europe/Vienna',
    bounds: [9.5, 46.4, 17.2, 49],
    distanceTracking: true,
    feeds: [
      {
        id: 'oebb',
        urls: austrianUrls(),
        credit: 'ÖBB-Personenverkehr AG',
        licence: CC_BY,
        homepage: 'https://data.oebb.at',
      },
    ],
    realtime: null,
  },
  IT: {
    code: 'IT',
    name: 'Italy',
    defaultTz: 'Europe/Rome',
    bounds: [6.6, 36.6, 18.5, 47.1],
    distanceTracking: true,
    feeds: [
      {
        id: 'trenitalia',
        name: 'Trenitalia',
        urls: [
          'https://raw.githubusercontent.com/deryclem/trenitalia-gtfs/main/gtfs-trenitalia.zip',
          `${PFAEDLED}/trenitalia_gtfs.zip`,
        ],
        credit: 'Trenitalia, converted by deryclem',
        licence: null,
        homepage: 'https://github.com/deryclem/trenitalia-gtfs',
      },
      {
        id: 'trenord',
        name: 'Trenord',
        urls: [
          'https://www.dati.lombardia.it/download/3z4k-mxz9/application%2Fzip',
        ],
        credit: 'Trenord, through Regione Lombardia',
        licence: CC_BY,
        homepage: 'https://www.dati.lombardia.it',
      },
      {
        id: 'italo',
        name: 'Italo',
        urls: [
          'https://raw.githubusercontent.com/deryclem/italo-gtfs/main/gtfs-italo.zip',
        ],
        credit: 'Italo, converted by deryclem',
        licence: CC_BY,
        homepage: 'https://github.com/deryclem/italo-gtfs',
      },
    ],
    realtime: null,
  },
  HR: {
    code: 'HR',
    name: 'Croatia',
    defaultTz: 'Europe/Zagreb',
    bounds: [13.5, 42.9, 19.5, 46.6],
    distanceTracking: true,
    feeds: [
      {
        id: 'hzpp',
        urls: ['https://www.hzpp.hr/GTFS_files.zip'],
        credit: 'HŽ Putnički prijevoz',
        licence: null,
        homepage: 'https://www.hzpp.hr',
      },
    ],
    realtime: null,
  },
  IE: {
    code: 'IE',
    name: 'Ireland',
    defaultTz: 'Europe/Dublin',
    bounds: [-10.2, 51.5, -5.6, 55],
    distanceTracking: true,
    feeds: [
      {
        id: 'irish-rail',
        urls: [
          'https://www.transportforireland.ie/transitData/Data/GTFS_Irish_Rail.zip',
          'https://www.transportforireland.ie/transitData/Data/GTFS_All.zip',
        ],
        credit: 'National Transport Authority; provided "as is"',
        licence: CC_BY,
        homepage: 'https://www.transportforireland.ie',
      },
    ],
    realtime: IRISH_KEY
      ? {
          urls: ['https://api.nationaltransport.ie/gtfsr/v2/TripUpdates'],
          headers: { 'x-api-key': IRISH_KEY },
          intervalSec: 65,
        }
      : null,
  },
  PT: {
    code: 'PT',
    name: 'Portugal',
    defaultTz: 'Europe/Lisbon',
    bounds: [-9.5, 36.95, -6.2, 42.15],
    distanceTracking: true,
    feeds: [
      {
        id: 'cp',
        name: 'CP',
        urls: ['https://publico.cp.pt/gtfs/gtfs.zip'],
        credit: 'CP - Comboios de Portugal',
        licence: null,
        homepage: 'https://www.cp.pt',
      },
      {
        id: 'fertagus',
        urls: ['https://www.fertagus.pt/GTFSTMLzip/Fertagus_GTFS.zip'],
        credit: 'Fertagus',
        licence: CC_BY,
        homepage: 'https://www.fertagus.pt',
      },
    ],
    realtime: null,
  },
  SE: {
    code: 'SE',
    name: 'Sweden',
    defaultTz: 'Europe/Stockholm',
    bounds: [11, 55.3, 24.2, 68.5],
    distanceTracking: true,
    feeds: [
      {
        id: 'sverige',
        urls: [
          'https://files.mobilitydatabase.org/mdb-2661/latest.zip',
          'https://data.public-transport.earth/gtfs/se',
        ],
        credit: 'Samtrafiken and Trafiklab (GTFS Sverige 2)',
        licence: 'CC0',
        homepage: 'https://www.trafiklab.se',
      },
    ],
    realtime: null,
  },
  AU: {
    code: 'AU',
    name: 'Australia',
    defaultTz: 'Australia/Brisbane',
    bounds: [138, -39, 154, -25.5],
    distanceTracking: true,
    feeds: [
      {
        id: 'qld',
        name: 'Translink',
        urls: ['https://gtfsrt.api.translink.com.au/GTFS/SEQ_GTFS.zip'],
        credit: 'Translink, Queensland Government',
        licence: CC_BY,
        homepage: 'https://translink.com.au',
      },
      {
        id: 'vic',
        name: 'Transport Victoria',
        urls: [
          'https://opendata.transport.vic.gov.au/dataset/3f4e292e-7f8a-4ffe-831f-1953be0fe448/resource/fb152201-859f-4882-9206-b768060b50ad/download/gtfs.zip',
        ],
        credit: 'Department of Transport and Planning, Victoria',
        licence: CC_BY,
        homepage: 'https://opendata.transport.vic.gov.au',
      },
    ],
    realtime: {
      urls: [
        'https://gtfsrt.api.translink.com.au/api/realtime/SEQ/TripUpdates/Rail',
      ],
      intervalSec: 60,
    },
    alerts: {
      urls: ['https://gtfsrt.api.translink.com.au/api/realtime/SEQ/Alerts'],
      intervalSec: ALERT_INTERVAL_SEC,
      bounds: [151.5, -28.5, 154, -25.5],
    },
  },
};
