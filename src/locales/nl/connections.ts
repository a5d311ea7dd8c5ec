import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Reisplanner',
  from: 'Van',
  to: 'Naar',
  swap: 'Van en Naar omwisselen',
  timeMeans: 'De tijd geldt voor',
  departAfter: 'Vertrek na',
  arriveBy: 'Aankomst voor',
  sameStation: 'Kies twee verschillende stations',
  unknownStation:
    'Dit station staat niet in de dienstregeling. Kies een ander.',
  chooseFromList: 'Kies een station uit de lijst.',
  start: 'Kies waar je vertrekt en waar je naartoe gaat',
  localTimes: 'Lokale tijden: {from} in {fromZone}, {to} in {toZone}',
  oneZone: 'Tijden in {zone}',
  none: {
    title: 'Geen verbinding gevonden',
    after:
      'Er is alleen gezocht naar rechtstreekse treinen en reizen met één overstap, in de {days} dagen na dit tijdstip.',
    before:
      'Er is alleen gezocht naar rechtstreekse treinen en reizen met één overstap, in de {days} dagen voor dit tijdstip.',
    outside: 'Geen dienstregeling voor deze datum',
    span: 'De dienstregeling loopt van {first} tot en met {last}.',
    tooLate: 'Te laat om dan aan te komen',
    more: 'Geen verbindingen meer',
  },
  direct: 'Rechtstreeks',
  changes: { one: '{count} overstap', other: '{count} overstappen' },
  changeAt: '{duration} overstaptijd in {station}',
  departed: 'Vertrektijd is verstreken',
  details: {
    title: 'Reisdetails',
    towards: 'Richting {station}',
    showStops: {
      one: 'Toon {count} tussenstop',
      other: 'Toon {count} tussenstops',
    },
    change: 'Overstappen in {station}',
    wait: 'Overstaptijd: {duration}',
    stayAboard: 'Blijf zitten',
    continuesAs: 'De trein rijdt verder als {train}',
    withdrawn: 'Een trein rijdt niet of slaat een stop van deze reis over.',
    missed: 'Door vertraging is er minder dan {duration} om over te stappen.',
    gone: {
      title: 'Verbinding niet gevonden',
      message: 'Deze verbinding staat niet meer in de dienstregeling.',
    },
    searchAgain: 'Opnieuw zoeken',
    forbidden: 'De dienstregeling staat deze overstap niet meer toe.',
  },
  route: {
    save: 'Traject opslaan',
    remove: 'Traject van Home verwijderen',
    removed: 'Traject verwijderd',
  },
  earlier: 'Eerder',
  later: 'Later',
  latest: 'Laatste vertrek: {day}',
  offers: {
    from: 'Vanaf {station}, op {distance} km',
    to: 'Naar {station}, op {distance} km',
    parts: '{first}, daarna {second}',
    ownWay:
      'Ga op eigen gelegenheid naar {station}, op {distance} km. Je hebt {duration}.',
    more: 'Meer tijden tonen',
  },
  unserved: {
    from: 'Op die dagen vertrekt er geen trein uit {station}.',
    to: 'Op die dagen rijdt er geen trein naar {station}.',
  },
};
