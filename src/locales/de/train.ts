import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Zugdetails',
  journey: '{from} nach {to}',
  showOnMap: 'Auf Karte',
  view3d: '3D-Ansicht',
  platform: 'Gleis {platform}',
  time: {
    about: 'etwa {time}',
    insteadOf: '{time} statt {planned}',
    onDay: '{time} am {weekday}',
    late: '+{minutes} Min.',
    early: '−{minutes} Min.',
    spokenLate: '{duration} später',
    spokenEarly: '{duration} früher',
    onTime: 'Pünktlich',
    cancelled: 'Fällt aus',
    skipped: 'Halt entfällt',
    beforeChange: 'Vor der Zeitumstellung',
    afterChange: 'Nach der Zeitumstellung',
    in: 'in {duration}',
    now: 'jetzt',
  },
  progress: {
    scheduled: {
      before: 'Planmäßige Abfahrt in {station}',
      at: 'Planmäßig in {station}',
      between: 'Planmäßig zwischen {from} und {to}',
      after: 'Planmäßig in {station} angekommen',
    },
    live: {
      before: 'Erwartete Abfahrt in {station}',
      at: 'In {station}',
      between: 'Zwischen {from} und {to}',
      after: 'In {station} angekommen',
    },
    cancelled: 'Dieser Zug fällt aus',
    arrives: 'Ankunft {time}',
    leaves: 'Abfahrt {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km gefahren',
    left: 'Noch {distance} km',
    noLiveData: 'Keine Echtzeitdaten für diesen Zug',
  },
  stops: {
    heading: { one: '{count} Halt', other: '{count} Halte' },
    localTimes: 'Ortszeiten ({zones})',
    showEarlier: {
      one: '{count} früheren Halt zeigen',
      other: '{count} frühere Halte zeigen',
    },
    first: 'Erster Halt',
    next: 'Nächster Halt',
    current: 'Aktueller Halt',
    arrives: 'an {time}',
    departs: 'ab {time}',
    waits: 'Hält {duration}',
    setDownOnly: 'Nur Ausstieg',
    pickUpOnly: 'Nur Einstieg',
    estimated: 'Geschätzte Zeit',
    zoneForward: 'Uhr {duration} vor auf {zone}',
    zoneBack: 'Uhr {duration} zurück auf {zone}',
    onRequest: 'Bedarfshalt',
  },
  days: {
    previous: 'Vorige Fahrt, {date}',
    next: 'Nächste Fahrt, {date}',
    daily: 'Fährt täglich',
    mostDays: 'Fährt an den meisten Tagen',
    weekly: 'Fährt {days}',
    mostWeeks: 'Fährt meist {days}',
    range: '{first}–{last}',
    irregular: 'Fährt nur an bestimmten Tagen',
  },
  related: {
    coupled: '{train} nach {station}',
    coupledNote: 'Gemeinsam von {from} bis {to}',
    onward: 'Weiter als {train}',
    onwardNote: 'In {from} sitzen bleiben nach {to}',
    inward: 'Kommt als {train}',
    inwardNote: 'Von {from} nach {to}',
  },
  corrected: {
    arizonaZone:
      'Halte in Arizona stehen in Arizona-Zeit; die Datei des Betreibers nennt eine andere Zone.',
    arizonaHour:
      'Zeiten in Arizona sind korrigiert: Die Datei des Betreibers nennt sie eine Stunde zu spät.',
    serviceDay:
      'Das Datum ist korrigiert: Die Datei des Betreibers nennt diesen Zug einen Tag zu früh.',
    gulfZone:
      'Halte an der Golfküste stehen in Central Time; die Datei des Betreibers nennt Eastern Time.',
    gulfHour:
      'Zeiten an der Golfküste sind korrigiert: Die Datei des Betreibers nennt sie eine Stunde zu früh.',
    clockChange: 'Die Zeiten sind für die Nacht der Zeitumstellung korrigiert.',
    stopPosition:
      'Die Lage eines Halts ist geschätzt: In der Datei des Betreibers liegt er weit abseits der Strecke.',
  },
  miniMap: {
    label: 'Karte der Strecke von {from} nach {to}',
    approximate: 'Gestrichelt: Verlauf unbekannt',
  },
  unknown: {
    title: 'Zug nicht gefunden',
    message:
      'Der Fahrplan kennt keinen Zug „{id}“. Er hat vielleicht eine neue Nummer oder fährt nicht mehr.',
  },
  otherDay: {
    title: 'Keine Fahrt an diesem Tag',
    message: 'Der Fahrplan hat am {date} keinen {train}.',
    badDate: 'Der Link zu {train} hat kein gültiges Datum.',
    open: 'Fahrt vom {date} öffnen',
  },
  unknownMarket: {
    title: 'Land nicht gefunden',
    message:
      'Dieser Link gilt für „{code}“; dafür hat die App keinen Fahrplan.',
  },
};
