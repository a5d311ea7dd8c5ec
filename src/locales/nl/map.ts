import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Kaart van de rijdende treinen. Ze staan ook in het paneel.',
  trains: {
    title: 'Treinen',
    count: { one: '{count} trein', other: '{count} treinen' },
    running: 'Nu onderweg',
    scheduled: 'Nu onderweg volgens dienstregeling',
    day: 'Vertrek op {weekday}',
    inView: {
      running: 'In beeld, van {total} onderweg',
      scheduled: 'In beeld, van {total} gepland',
    },
    showOutside: 'Treinen buiten beeld tonen',
    hideOutside: 'Treinen buiten beeld verbergen',
  },
  empty: {
    current: {
      title: 'Er rijdt nu niets',
      message: 'Zoom in en tik op een station om het volgende vertrek te zien.',
    },
    notStarted: {
      title: 'De dienstregeling is nog niet ingegaan',
      message: 'Vanaf de eerste dag verschijnen hier treinen.',
    },
    ended: {
      title: 'De dienstregeling is verlopen',
      message:
        'Er kunnen nog treinen rijden: raadpleeg de vervoerder tot er een nieuwe is geladen.',
    },
  },
  choice: { title: 'Welke?', gone: 'Deze treinen zijn niet meer onderweg' },
  nearby: {
    title: 'Stations in de buurt',
    away: 'Op {distance} km',
    searching: 'Je locatie bepalen',
    failed: 'Je locatie is niet gevonden',
    failedHint: 'Controleer of locatie aanstaat op dit apparaat.',
    far: 'Deze dienstregeling heeft geen station in de buurt',
    switch: 'Wissel van land: {market}',
  },
  controls: {
    resume: 'Trein in beeld houden',
    whole: 'Toon alle treinen',
    myLocation: 'Mijn locatie',
  },
  credits: {
    title: 'Bronnen',
    message:
      'Posities zijn berekend uit tijden en zijn geen gps-metingen. Een stippellijn staat voor spoor waarvan het verloop onbekend is.',
    timetable: 'Dienstregeling',
    map: 'Kaart',
  },
  failed: {
    title: 'De kaart kan niet worden getoond',
    message: 'De treinlijst en de stationsborden werken nog wel.',
  },
  location: {
    use: 'Gebruik mijn locatie',
    askable: 'Vind stations bij jou in de buurt',
    granted: 'Aan. Je locatie blijft op dit apparaat.',
    blocked: 'Uit. Sta locatie toe in de instellingen.',
    blockedInBrowser:
      'Uit. Sta locatie toe in de site-instellingen van je browser.',
  },
  legend: {
    label: 'Filteren op treinsoort of lijn',
    all: 'Alle soorten en lijnen',
    none: 'Op dit tijdstip rijdt zo’n trein niet',
  },
  spot: { hint: 'Midden op de kaart, of tik op een spoor' },
};
