import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Aseman aikataulu',
  kind: 'Lähtevät tai saapuvat',
  departures: 'Lähtevät',
  arrivals: 'Saapuvat',
  localTime: 'Paikallinen aika {time}',
  pickerHint: 'Paikallinen aika asemalla {station} ({zone})',
  earlier: 'Aiemmat',
  later: 'Myöhemmät',
  backToNow: 'Nykyhetkeen',
  from: 'Asemalta {place}',
  via: 'kautta: {stops}',
  platformShort: 'Raide',
  section: {
    departures: '{train} asemalle {place}',
    arrivals: '{train} asemalta {place}',
  },
  spoken: {
    departures: '{time}, {train} asemalle {place}',
    arrivals: '{time}, {train} asemalta {place}',
  },
  quietDay: {
    departures: 'Ei enää lähteviä junia tänä päivänä.',
    arrivals: 'Ei enää saapuvia junia tänä päivänä.',
    passing: 'Tälle päivälle ei ole aikataulussa enää junia.',
  },
  lastTrain: 'Ei myöhempiä junia tässä aikataulussa, joka päättyy {date}.',
  noTrains: {
    title: 'Ei junia',
    departures: 'Täältä ei lähde junia ennen aikataulun päättymistä ({date}).',
    arrivals: 'Tänne ei saavu junia ennen aikataulun päättymistä ({date}).',
  },
  before: {
    title: 'Ennen aikataulukautta',
    message: 'Aikataulu alkaa {date}, joten aiemmat junat eivät ole tiedossa.',
  },
  beyond: {
    title: 'Aikataulukauden jälkeen',
    message:
      'Julkaistun aikataulun viimeinen päivä on {date}. Valitse aiempi päivä.',
  },
  ended: {
    title: 'Aikataulu on päättynyt',
    message:
      'Sen viimeinen päivä oli {date}. Junat voivat silti kulkea: tarkista liikennöitsijältä, kunnes uusi aikataulu on ladattu.',
  },
  unknown: {
    title: 'Asemaa ei löytynyt',
    message:
      'Aikataulussa ei ole asemaa ”{id}”. Se on ehkä suljettu tai saanut uuden tunnuksen.',
  },
  trainKind: { longDistance: 'Kaukojunat', regional: 'Lähijunat' },
  planTrip: 'Hae reitti täältä',
  stationPage: 'Aseman verkkosivu',
  star: {
    add: 'Lisää asema suosikkeihin',
    remove: 'Poista asema suosikeista',
    heading: 'Suosikkiasemat',
  },
  filter: {
    open: 'Suodata',
    title: 'Suodata junia',
    kinds: 'Junatyyppi',
    field: { departures: 'Pysähtyy asemalla', arrivals: 'Tulee asemalta' },
    station: {
      departures: 'Pysähtyy asemalla {station}',
      arrivals: 'Tulee asemalta {station}',
    },
    call: {
      departures: 'Perillä: {station} {time}',
      arrivals: 'Lähtö: {station} {time}',
    },
    placeholder: 'Aseman nimi',
    notDirect: 'Ei suoraa junaa',
    clear: 'Näytä kaikki junat',
    noMatch: 'Yksikään juna ei vastaa suodatinta',
    through: 'Myös ohittavat junat',
  },
  passing: {
    title: 'Mitä tästä kulkee',
    near: 'Asemien välillä. Lähin: {station}',
    estimated:
      'Merkillä ~ merkityt ajat ovat arvioita. Muita junia voi kulkea milloin tahansa: pysy poissa radalta.',
    stops: 'Pysähtyy tässä',
    noStop: 'Ei pysähdy',
    noTrack: 'Tämän aikataulun junia ei kulje tästä',
    noTrackHint: 'Napauta rataa kartalla.',
  },
};
