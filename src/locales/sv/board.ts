import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Stationstavla',
  kind: 'Avgångar eller ankomster',
  departures: 'Avgångar',
  arrivals: 'Ankomster',
  localTime: 'Lokal tid {time}',
  pickerHint: 'Lokal tid i {station} ({zone})',
  earlier: 'Tidigare',
  later: 'Senare',
  backToNow: 'Tillbaka till nu',
  from: 'Från {place}',
  via: 'via {stops}',
  platformShort: 'Spår',
  section: {
    departures: '{train} till {place}',
    arrivals: '{train} från {place}',
  },
  spoken: {
    departures: '{time}, {train} till {place}',
    arrivals: '{time}, {train} från {place}',
  },
  quietDay: {
    departures: 'Inga fler avgångar den här dagen.',
    arrivals: 'Inga fler ankomster den här dagen.',
    passing: 'Inga fler tåg är planerade den här dagen.',
  },
  lastTrain: 'Inga senare tåg i tidtabellen, som gäller till och med {date}.',
  noTrains: {
    title: 'Inga tåg',
    departures: 'Inga avgångar härifrån innan tidtabellen går ut {date}.',
    arrivals: 'Inga ankomster hit innan tidtabellen går ut {date}.',
  },
  before: {
    title: 'Före tidtabellens början',
    message: 'Den gäller från {date}, så tidigare tåg är okända.',
  },
  beyond: {
    title: 'Efter tidtabellens slut',
    message: 'Tider finns till och med {date}. Välj en tidigare dag.',
  },
  ended: {
    title: 'Tidtabellen har gått ut',
    message:
      'Sista dagen var {date}. Tåg kan fortfarande gå: kontrollera med tågbolaget tills en ny har hämtats.',
  },
  unknown: {
    title: 'Stationen hittades inte',
    message:
      'Tidtabellen har ingen station ”{id}”. Den kan ha stängts eller fått en ny kod.',
  },
  trainKind: { longDistance: 'Fjärrtåg', regional: 'Regionaltåg' },
  planTrip: 'Planera resa härifrån',
  stationPage: 'Stationens webbplats',
  star: {
    add: 'Lägg till stationen som favorit',
    remove: 'Ta bort stationen från favoriter',
    heading: 'Favoritstationer',
  },
  filter: {
    open: 'Filtrera',
    title: 'Filtrera tåg',
    kinds: 'Tågtyp',
    field: { departures: 'Stannar i', arrivals: 'Kommer från' },
    station: {
      departures: 'Stannar i {station}',
      arrivals: 'Kommer från {station}',
    },
    call: {
      departures: 'Ankomst {station} {time}',
      arrivals: 'Avgång {station} {time}',
    },
    placeholder: 'Stationsnamn',
    notDirect: 'Inget direkttåg',
    clear: 'Visa alla tåg',
    noMatch: 'Inga tåg matchar filtret',
    through: 'Med tåg som inte stannar',
  },
  passing: {
    title: 'Vad passerar här',
    near: 'Mellan stationer. Närmast: {station}',
    estimated:
      'Tider med ~ är uppskattade. Andra tåg kan passera när som helst: håll dig borta från spåret.',
    stops: 'Stannar här',
    noStop: 'Stannar inte',
    noTrack: 'Inget tåg i den här tidtabellen går här',
    noTrackHint: 'Tryck på ett spår på kartan.',
  },
};
