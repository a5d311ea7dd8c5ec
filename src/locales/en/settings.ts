export const settings = {
  market: 'Market',
  language: 'Language',
  deviceLanguage: 'Device default',
  notifications: 'Notifications',
  notificationsDetail: 'For the trains you follow',
  account: 'Account',
  about: 'About',
  disclaimer:
    'Train Timetable Map is not affiliated with any train operator. Times come from published timetables, so check with the operator before you travel.',
  version: 'Version {version}',
  sources: {
    title: 'Data sources',
    all: 'Sources of all markets',
    licence: 'Licence: {licence}',
    noLicence: 'No open licence stated',
    downloaded: 'Downloaded {date}',
    notDownloaded: 'Not downloaded',
    sample: 'A fictional sample stands in for this timetable.',
    attributions: 'With data from {names}',
    corrected: 'The app corrects these faults in the published file:',
    track: {
      surveyed:
        'Track on surveyed rail lines from {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Where the publisher gives no track, it follows the app’s rough rail lines. Natural Earth, public domain.',
      published: 'Track as the publisher gives it.',
    },
  },
  markets: {
    US: 'United States',
    PL: 'Poland',
    BE: 'Belgium',
    DE: 'Germany',
    NL: 'Netherlands',
    FR: 'France',
    ES: 'Spain',
    FI: 'Finland',
    CA: 'Canada',
    GB: 'Great Britain',
    CH: 'Switzerland',
    NO: 'Norway',
    AT: 'Austria',
    IT: 'Italy',
    HR: 'Croatia',
    IE: 'Ireland',
    PT: 'Portugal',
    SE: 'Sweden',
    AU: 'Australia',
  },
  privacy: {
    title: 'Privacy',
    stored:
      'The app does not track you, and neither stores nor sends your location. Settings, saved routes and followed trains stay on this device and in its backups.',
    downloads:
      'The servers that supply timetables and live data see your IP address and which market you load. Searches are made on this device.',
    account:
      'If you sign in, your account ID and a notification token may be sent to the app’s server. Signing out deletes them there.',
  },
  storage: {
    title: 'Storage',
    size: '{megabytes} MB',
    remove: 'Remove',
    removeMarket: 'Remove timetable: {market}',
    frees:
      'This frees {size}. Your saved routes, stations and followed trains stay, but without delay alerts.',
    returns:
      'The timetable is downloaded again when you next open this market.',
    inUse:
      'This timetable is in use: no trains are shown until it is downloaded again, at the next start at the latest.',
  },
} as const;
