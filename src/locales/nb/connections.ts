import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Reisesøk',
  from: 'Fra',
  to: 'Til',
  swap: 'Bytt om Fra og Til',
  timeMeans: 'Tiden gjelder',
  departAfter: 'Avgang etter',
  arriveBy: 'Ankomst innen',
  timeAt: 'Lokal tid på {station} ({zone})',
  sameStation: 'Velg to ulike stasjoner',
  unknownStation: 'Denne stasjonen står ikke i rutetabellen. Velg en annen.',
  chooseFromList: 'Velg en stasjon fra listen.',
  start: 'Velg hvor du reiser fra og hvor du skal',
  localTimes: 'Tidene er lokale: {from} i {fromZone}, {to} i {toZone}',
  oneZone: 'Tidene er i {zone}',
  none: {
    title: 'Fant ingen reise',
    after:
      'Søket omfattet bare direktetog og reiser med ett bytte, i de {days} dagene etter dette tidspunktet. Prøv å søke i to deler, via en større stasjon.',
    before:
      'Søket omfattet bare direktetog og reiser med ett bytte, i de {days} dagene før dette tidspunktet. Prøv å søke i to deler, via en større stasjon.',
    outside: 'Ingen rutetabell for denne datoen',
    span: 'Rutetabellen gjelder fra {first} til og med {last}.',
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
  },
  route: {
    save: 'Lagre strekningen',
    remove: 'Fjern strekningen fra Hjem',
    removed: 'Strekningen er slettet',
    undo: 'Angre',
  },
};
