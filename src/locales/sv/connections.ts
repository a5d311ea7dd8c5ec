import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Sök resa',
  from: 'Från',
  to: 'Till',
  swap: 'Byt plats på Från och Till',
  timeMeans: 'Tiden gäller',
  departAfter: 'Avgång efter',
  arriveBy: 'Framme senast',
  sameStation: 'Välj två olika stationer',
  unknownStation: 'Stationen finns inte i tidtabellen. Välj en annan.',
  chooseFromList: 'Välj en station i listan.',
  start: 'Välj varifrån och vart du vill resa',
  localTimes: 'Lokala tider: {from} i {fromZone}, {to} i {toZone}',
  oneZone: 'Tider anges i {zone}',
  none: {
    title: 'Ingen resa hittades',
    after:
      'Sökningen gällde bara direkttåg och resor med ett byte, under {days} dagar efter den här tiden.',
    before:
      'Sökningen gällde bara direkttåg och resor med ett byte, under {days} dagar före den här tiden.',
    outside: 'Ingen tidtabell för det här datumet',
    span: 'Tidtabellen gäller från {first} till {last}.',
    tooLate: 'För sent att hinna fram till dess',
    more: 'Inga fler förbindelser',
  },
  direct: 'Direkt',
  changes: { one: '{count} byte', other: '{count} byten' },
  changeAt: '{duration} bytestid i {station}',
  departed: 'Avgångstiden har passerat',
  details: {
    title: 'Resedetaljer',
    towards: 'Mot {station}',
    showStops: {
      one: 'Visa {count} mellanstation',
      other: 'Visa {count} mellanstationer',
    },
    change: 'Byte i {station}',
    wait: 'Bytestid: {duration}',
    stayAboard: 'Sitt kvar',
    continuesAs: 'Tåget fortsätter som {train}',
    withdrawn: 'Ett tåg eller ett uppehåll på den här resan är inställt.',
    missed: 'Förseningar gör bytestiden kortare än {duration}.',
    gone: {
      title: 'Resan hittades inte',
      message: 'Resan finns inte längre i tidtabellen.',
    },
    searchAgain: 'Sök igen',
    forbidden: 'Tidtabellen tillåter inte längre det här bytet.',
  },
  route: {
    save: 'Spara sträckan',
    remove: 'Ta bort sträckan från Hem',
    removed: 'Sträckan har tagits bort',
  },
  earlier: 'Tidigare',
  later: 'Senare',
  latest: 'Senaste avgång: {day}',
  offers: {
    from: 'Från {station}, {distance} km bort',
    to: 'Till {station}, {distance} km bort',
    parts: '{first}, sedan {second}',
    ownWay:
      'Ta dig själv till {station}, {distance} km bort. Du har {duration}.',
    more: 'Visa fler tider',
  },
  unserved: {
    from: 'Inget tåg går från {station} de dagarna.',
    to: 'Inget tåg går till {station} de dagarna.',
  },
};
