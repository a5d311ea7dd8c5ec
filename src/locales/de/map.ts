import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Karte der fahrenden Züge. Die Liste nennt sie auch.',
  trains: {
    title: 'Züge',
    count: { one: '{count} Zug', other: '{count} Züge' },
    running: 'Jetzt unterwegs',
    scheduled: 'Laut Fahrplan jetzt unterwegs',
    day: 'Abfahrt {weekday}',
    inView: {
      running: 'Im Ausschnitt, von {total} unterwegs',
      scheduled: 'Im Ausschnitt, von {total} laut Fahrplan',
    },
    showOutside: 'Züge außerhalb des Ausschnitts auflisten',
    hideOutside: 'Züge außerhalb des Ausschnitts ausblenden',
  },
  empty: {
    current: {
      title: 'Gerade fährt nichts',
      message:
        'Zoome hinein und tippe auf einen Bahnhof für die nächste Abfahrt.',
    },
    notStarted: {
      title: 'Der Fahrplan gilt noch nicht',
      message: 'Züge erscheinen ab seinem ersten Tag.',
    },
    ended: {
      title: 'Der Fahrplan ist abgelaufen',
      message:
        'Züge können weiter fahren: Frage den Betreiber, bis ein neuer geladen ist.',
    },
  },
  choice: { title: 'Welcher?', gone: 'Diese Züge fahren nicht mehr' },
  nearby: {
    title: 'Nächste Bahnhöfe',
    away: '{distance} km entfernt',
    searching: 'Standort wird gesucht',
    failed: 'Standort nicht gefunden',
    failedHint: 'Prüfe, ob die Ortung eingeschaltet ist.',
    far: 'Dieser Fahrplan hat keinen Bahnhof in der Nähe',
    switch: 'Land wechseln: {market}',
  },
  controls: {
    resume: 'Zug im Blick behalten',
    whole: 'Alle Züge zeigen',
    myLocation: 'Mein Standort',
  },
  credits: {
    title: 'Quellen',
    message:
      'Positionen sind aus Zeiten berechnet und keine GPS-Daten. Gestrichelt ist, wo der Gleisverlauf unbekannt ist.',
    timetable: 'Fahrplan',
    map: 'Karte',
  },
  failed: {
    title: 'Die Karte lässt sich nicht zeigen',
    message: 'Zugliste und Tafeln funktionieren weiter.',
  },
  location: {
    use: 'Meinen Standort nutzen',
    askable: 'Bahnhöfe in der Nähe finden',
    granted: 'An. Dein Standort bleibt auf diesem Gerät.',
    blocked: 'Aus. Erlaube die Ortung in den Einstellungen.',
    blockedInBrowser: 'Aus. Erlaube die Ortung in den Website-Einstellungen.',
  },
  legend: {
    label: 'Nach Zugart oder Linie filtern',
    all: 'Alle Zugarten und Linien',
    none: 'Zu dieser Zeit kein solcher Zug',
  },
  spot: { hint: 'In der Kartenmitte, oder Strecke antippen' },
};
