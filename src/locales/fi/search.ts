import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Haku',
  prompt: 'Hae junia ja asemia',
  by: {
    label: 'Hakutapa',
    number: 'Junanumero',
    route: 'Reitti',
    station: 'Asema',
  },
  placeholder: {
    number: 'Junan numero',
    route: 'Reitin nimi tai pääteasemat',
    station: 'Asema, paikka tai koodi',
  },
  busiest: 'Vilkkaimmat asemat',
  keepTyping: 'Kirjoita vähintään 2 merkkiä',
  oneDigit: 'Hae junaa {digit} kirjoittamalla ”0{digit}” tai ”#{digit}”.',
  noMatches: 'Ei tuloksia ({market})',
  noMatchesHint: 'Tarkista kirjoitusasu tai valitse asetuksista toinen maa.',
  tryBy: {
    number: 'Näytä löytyneet junat',
    route: 'Näytä löytyneet reitit',
    station: 'Näytä löytyneet asemat',
  },
  run: {
    next: 'Seuraava vuoro: {day} klo {time}',
    current: 'Nykyinen vuoro: {day} klo {time}',
    last: 'Viimeinen vuoro: {day} klo {time}',
  },
  connections: {
    title: 'Etsi yhteys',
    subtitle: 'Suora tai yhdellä vaihdolla',
  },
  recent: 'Viimeisimmät asemat',
  fromTown: '{town}: {distance} km:n päässä',
};
