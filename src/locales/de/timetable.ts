import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Fahrplan wird geladen',
    reading: 'Fahrplan wird gelesen',
    track: 'Züge kommen aufs Gleis',
    packing: 'Wird offline gespeichert',
  },
  step: 'Schritt {step} von {steps}',
  large: {
    title: 'Diesen Fahrplan laden?',
    message:
      'Er ist mindestens {megabytes} MB groß. Es können Datenkosten entstehen.',
    update: 'Ein neuerer Fahrplan ist verfügbar (mindestens {megabytes} MB)',
    updating: 'Fahrplan wird aktualisiert',
    accept: 'Laden',
  },
  missing: 'Zum Laden der Fahrpläne verbinden',
  notices: {
    sample: 'Beispielfahrplan',
    offline: 'Offline – Fahrplan vom {date}',
    notUpdated: 'Nicht aktualisiert – Fahrplan vom {date}',
    ended: 'Dieser Fahrplan endete am {date}',
    notStarted: 'Dieser Fahrplan gilt ab {date}',
    calculated: 'Positionen aus dem Fahrplan berechnet',
    live: 'Echtzeitdaten sind aktuell',
    liveAge: 'Echtzeitdaten von vor {age}',
    liveUnavailable: 'Keine Echtzeitdaten verfügbar',
    missingFeeds: 'Es fehlen Züge: Laden von {feeds} fehlgeschlagen',
    outdatedFeeds:
      '{feeds} nicht aktualisiert – der letzte Fahrplan wird angezeigt',
  },
  failures: {
    unreachable: 'Der Fahrplanserver ist nicht erreichbar.',
    timedOut: 'Der Fahrplanserver antwortet zu langsam.',
    refused: 'Der Fahrplanserver hat den Download abgelehnt.',
    cutOff: 'Der Download wurde unterbrochen.',
    cancelled: 'Der Download wurde abgebrochen.',
    storage: 'Der Fahrplan ließ sich nicht speichern. Gib Speicherplatz frei.',
    notZip: 'Der Server hat keinen Fahrplan gesendet.',
    damaged: 'Der geladene Fahrplan ist beschädigt.',
    missingTable: 'Der geladene Fahrplan ist unvollständig.',
    badTable: 'Der geladene Fahrplan ist nicht lesbar.',
    noTrains: 'Der geladene Fahrplan enthält keine Züge.',
    tooLarge: 'Der Fahrplan ist zu groß für diese App.',
  },
  failed: {
    cancelled: 'Noch kein Fahrplan',
    storage: 'Nicht genug Speicherplatz',
    download: 'Download fehlgeschlagen',
    content: 'Dieser Fahrplan ist nicht nutzbar',
  },
  alerts: {
    spoken: 'Verkehrsmeldung: {text}',
    showAll: 'Alle Meldungen anzeigen ({total})',
    openPage: 'Mehr beim Betreiber',
  },
  addedTrainGone:
    'Dieser Zusatzzug steht nur in den Echtzeitdaten und fehlt dort gerade. Vielleicht ist er angekommen, oder du bist offline.',
  removed: {
    title: 'Fahrplan entfernt',
    message: 'Nach einem neuen Download sind die Züge wieder zu sehen.',
    failed: 'Der Fahrplan konnte nicht entfernt werden.',
  },
};
