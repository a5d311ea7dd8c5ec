import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Reisesøk',
  from: 'Fra',
  to: 'Til',
  swap: 'Bytt om Fra og Til',
  timeMeans: 'Tiden gjelder',
  departAfter: 'Avgang etter',
  arriveBy: 'Ankomst innen',
  sameStation: 'Velg to ulike stasjoner',
  unknownStation: 'Denne stasjonen står ikke i rutetabellen. Velg en annen.',
  chooseFromList: 'Velg en stasjon fra listen.',
  start: 'Velg hvor du reiser fra og hvor du skal',
  localTimes: 'Tidene er lokale: {from} i {fromZone}, {to} i {toZone}',
  oneZone: 'Tidene er i {zone}',
  none: {
    title: 'Fant ingen reise',
    after:
      'Søket omfattet bare direktetog og reiser med ett bytte, i de {days} dagene etter dette tidspunktet.',
    before:
      'Søket omfattet bare direktetog og reiser med ett bytte, i de {days} dagene før dette tidspunktet.',
    outside: 'Ingen rutetabell for denne datoen',
    span: 'Rutetabellen gjelder fra {first} til og med {last}.',
    tooLate: 'For sent å rekke fram til da',
    more: 'Ingen flere forbindelser',
  },
  direct: 'Direkte',
  changes: { one: '{count} bytte', other: '{count} bytter' },
  changeAt: '{duration} til bytte på {station}',
  departed: 'Avgangstiden er passert',
  details: {
    title: 'Reisedetaljer',
    towards: 'Mot {station}',
    showStops: {
      one: 'Vis {count} mellomstopp',
      other: 'Vis {count} mellomstopp',
    },
    change: 'Bytt på {station}',
    wait: 'Overgangstid: {duration}',
    stayAboard: 'Bli om bord',
    continuesAs: 'Toget fortsetter som {train}',
    withdrawn:
      'Et tog er innstilt eller kjører forbi et stopp på denne reisen.',
    missed: 'Forsinkelser gir mindre enn {duration} til byttet.',
    gone: {
      title: 'Fant ikke reisen',
      message: 'Denne reisen står ikke lenger i rutetabellen.',
    },
    searchAgain: 'Søk på nytt',
    forbidden: 'Rutetabellen tillater ikke lenger dette byttet.',
  },
  route: {
    save: 'Lagre strekningen',
    remove: 'Fjern strekningen fra Hjem',
    removed: 'Strekningen er slettet',
  },
  earlier: 'Tidligere',
  later: 'Senere',
  latest: 'Seneste avgang: {day}',
  offers: {
    from: 'Fra {station}, {distance} km unna',
    to: 'Til {station}, {distance} km unna',
    parts: '{first}, deretter {second}',
    ownWay: 'Ta deg selv til {station}, {distance} km unna. Du har {duration}.',
    more: 'Vis flere tider',
  },
  unserved: {
    from: 'Ingen tog går fra {station} disse dagene.',
    to: 'Ingen tog går til {station} disse dagene.',
  },
};
