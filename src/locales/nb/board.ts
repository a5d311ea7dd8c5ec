import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Stasjonstavle',
  kind: 'Avganger eller ankomster',
  departures: 'Avganger',
  arrivals: 'Ankomster',
  localTime: 'Lokal tid {time}',
  pickerHint: 'Lokal tid på {station} ({zone})',
  earlier: 'Tidligere',
  later: 'Senere',
  backToNow: 'Tilbake til nå',
  from: 'Fra {place}',
  via: 'via {stops}',
  platformShort: 'Spor',
  section: {
    departures: '{train} til {place}',
    arrivals: '{train} fra {place}',
  },
  spoken: {
    departures: '{time}, {train} til {place}',
    arrivals: '{time}, {train} fra {place}',
  },
  quietDay: {
    departures: 'Ingen flere avganger denne dagen.',
    arrivals: 'Ingen flere ankomster denne dagen.',
    passing: 'Ingen flere tog er planlagt denne dagen.',
  },
  lastTrain:
    'Ingen senere tog i denne rutetabellen, som gjelder til og med {date}.',
  noTrains: {
    title: 'Ingen tog',
    departures: 'Ingen avganger herfra før rutetabellen utløper {date}.',
    arrivals: 'Ingen ankomster hit før rutetabellen utløper {date}.',
  },
  before: {
    title: 'Før rutetabellen gjelder',
    message: 'Den gjelder fra {date}, så tidligere tog er ikke kjent.',
  },
  beyond: {
    title: 'Etter at rutetabellen utløper',
    message: 'Rutetider er publisert til og med {date}. Velg en tidligere dag.',
  },
  ended: {
    title: 'Rutetabellen er utløpt',
    message:
      'Siste dag var {date}. Det kan fortsatt gå tog: sjekk med togselskapet til en ny er lastet inn.',
  },
  unknown: {
    title: 'Fant ikke stasjonen',
    message:
      'Rutetabellen har ingen stasjon «{id}». Den kan være nedlagt eller ha fått ny kode.',
  },
  trainKind: { longDistance: 'Fjerntog', regional: 'Regiontog' },
  planTrip: 'Planlegg reise herfra',
  stationPage: 'Stasjonens nettside',
  star: {
    add: 'Legg stasjonen til i favoritter',
    remove: 'Fjern stasjonen fra favoritter',
    heading: 'Favorittstasjoner',
  },
  filter: {
    open: 'Filter',
    title: 'Filtrer tog',
    kinds: 'Togtype',
    field: { departures: 'Stopper på', arrivals: 'Kommer fra' },
    station: {
      departures: 'Stopper på {station}',
      arrivals: 'Kommer fra {station}',
    },
    call: {
      departures: 'Ankomst {station} {time}',
      arrivals: 'Avgang {station} {time}',
    },
    placeholder: 'Stasjonsnavn',
    notDirect: 'Ingen direktetog',
    clear: 'Vis alle tog',
    noMatch: 'Ingen tog passer til filteret',
    through: 'Med tog som ikke stopper',
  },
  passing: {
    title: 'Hva passerer her',
    near: 'Mellom stasjoner. Nærmest: {station}',
    estimated:
      'Tider med ~ er anslått. Andre tog kan passere når som helst: hold deg unna sporet.',
    stops: 'Stopper her',
    noStop: 'Stopper ikke',
    noTrack: 'Ingen tog i denne ruteplanen går her',
    noTrackHint: 'Trykk på et spor i kartet.',
  },
};
