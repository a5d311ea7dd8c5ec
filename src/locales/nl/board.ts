import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Stationsbord',
  kind: 'Vertrek of aankomst',
  departures: 'Vertrek',
  arrivals: 'Aankomst',
  localTime: 'Lokale tijd {time}',
  pickerHint: 'Lokale tijd in {station} ({zone})',
  earlier: 'Eerder',
  later: 'Later',
  backToNow: 'Terug naar nu',
  from: 'Uit {place}',
  via: 'via {stops}',
  platformShort: 'Spoor',
  section: {
    departures: '{train} naar {place}',
    arrivals: '{train} uit {place}',
  },
  spoken: {
    departures: '{time}, {train} naar {place}',
    arrivals: '{time}, {train} uit {place}',
  },
  quietDay: {
    departures: 'Op deze dag vertrekken geen treinen meer.',
    arrivals: 'Op deze dag komen geen treinen meer aan.',
    passing: 'Op deze dag zijn geen treinen meer gepland.',
  },
  lastTrain:
    'Geen latere treinen in deze dienstregeling, die afloopt op {date}.',
  noTrains: {
    title: 'Geen treinen',
    departures:
      'Hier vertrekken geen treinen tot de dienstregeling afloopt op {date}.',
    arrivals:
      'Hier komen geen treinen aan tot de dienstregeling afloopt op {date}.',
  },
  before: {
    title: 'Vóór de dienstregeling',
    message: 'Die gaat in op {date}, dus eerdere treinen zijn niet bekend.',
  },
  beyond: {
    title: 'Na de dienstregeling',
    message:
      'Tijden zijn gepubliceerd tot en met {date}. Kies een eerdere dag.',
  },
  ended: {
    title: 'De dienstregeling is verlopen',
    message:
      'De laatste dag was {date}. Er kunnen nog treinen rijden: raadpleeg de vervoerder tot er een nieuwe is geladen.',
  },
  unknown: {
    title: 'Station niet gevonden',
    message:
      'De dienstregeling heeft geen station ‘{id}’. Het is misschien gesloten of heeft een nieuwe code.',
  },
  trainKind: { longDistance: 'Lange afstand', regional: 'Regionaal' },
  planTrip: 'Plan reis vanaf hier',
  stationPage: 'Website van het station',
  star: {
    add: 'Station aan favorieten toevoegen',
    remove: 'Station uit favorieten verwijderen',
    heading: 'Favoriete stations',
  },
  filter: {
    open: 'Filter',
    title: 'Treinen filteren',
    kinds: 'Soort trein',
    field: { departures: 'Stopt in', arrivals: 'Komt uit' },
    station: {
      departures: 'Stopt in {station}',
      arrivals: 'Komt uit {station}',
    },
    call: {
      departures: 'Aankomst {station} {time}',
      arrivals: 'Vertrek {station} {time}',
    },
    placeholder: 'Naam van het station',
    notDirect: 'Geen rechtstreekse trein',
    clear: 'Alle treinen tonen',
    noMatch: 'Geen treinen voor dit filter',
    through: 'Met treinen die niet stoppen',
  },
  passing: {
    title: 'Wat hier langskomt',
    near: 'Tussen stations. Dichtstbij: {station}',
    estimated:
      'Tijden met ~ zijn geschat. Er kunnen altijd andere treinen komen: blijf van het spoor.',
    stops: 'Stopt hier',
    noStop: 'Stopt niet',
    noTrack: 'Hier rijdt geen trein uit deze dienstregeling',
    noTrackHint: 'Tik op een spoor op de kaart.',
  },
};
