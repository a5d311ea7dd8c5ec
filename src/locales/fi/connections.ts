import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Yhteyshaku',
  from: 'Mistä',
  to: 'Minne',
  swap: 'Vaihda suunta',
  timeMeans: 'Lähtö- tai saapumisaika',
  departAfter: 'Lähtöaika',
  arriveBy: 'Perillä',
  sameStation: 'Valitse kaksi eri asemaa',
  unknownStation: 'Tätä asemaa ei ole aikataulussa. Valitse toinen.',
  chooseFromList: 'Valitse asema luettelosta.',
  start: 'Valitse, mistä lähdet ja minne menet',
  localTimes: 'Ajat ovat paikallisia: {from} ({fromZone}), {to} ({toZone})',
  oneZone: 'Aikavyöhyke: {zone}',
  none: {
    title: 'Yhteyttä ei löytynyt',
    after:
      'Haku kattoi vain suorat ja yhden vaihdon yhteydet {days} päivän ajalta tästä ajankohdasta eteenpäin.',
    before:
      'Haku kattoi vain suorat ja yhden vaihdon yhteydet {days} päivän ajalta ennen tätä ajankohtaa.',
    outside: 'Tälle päivälle ei ole aikataulua',
    span: 'Aikataulu on voimassa {first} – {last}.',
    tooLate: 'Siihen mennessä ei enää ehdi perille',
    more: 'Ei enempää yhteyksiä',
  },
  direct: 'Suora',
  changes: { one: '{count} vaihto', other: '{count} vaihtoa' },
  changeAt: 'Vaihtoaika {duration} asemalla {station}',
  departed: 'Lähtöaika on mennyt',
  details: {
    title: 'Yhteyden tiedot',
    towards: 'Suunta: {station}',
    showStops: {
      one: 'Näytä {count} väliasema',
      other: 'Näytä {count} väliasemaa',
    },
    change: 'Vaihto: {station}',
    wait: 'Vaihtoaika: {duration}',
    stayAboard: 'Pysy junassa',
    continuesAs: 'Juna jatkaa tunnuksella {train}',
    withdrawn:
      'Jokin yhteyden junista on peruttu tai ohittaa yhteyteen kuuluvan aseman.',
    missed: 'Myöhästymisten vuoksi vaihtoon jää alle {duration}.',
    gone: {
      title: 'Yhteyttä ei löytynyt',
      message: 'Tätä yhteyttä ei ole enää aikataulussa.',
    },
    searchAgain: 'Hae uudelleen',
    forbidden: 'Aikataulu ei enää salli tätä vaihtoa.',
  },
  route: {
    save: 'Tallenna reitti',
    remove: 'Poista reitti etusivulta',
    removed: 'Reitti poistettu',
  },
  earlier: 'Aiemmat',
  later: 'Myöhemmät',
  latest: 'Myöhäisin lähtö: {day}',
  offers: {
    from: 'Asemalta {station}, {distance} km:n päässä',
    to: 'Asemalle {station}, {distance} km:n päässä',
    parts: '{first}, sitten {second}',
    ownWay:
      'Siirry itse asemalle {station}, {distance} km:n päähän. Aikaa on {duration}.',
    more: 'Näytä lisää aikoja',
  },
  unserved: {
    from: 'Asemalta {station} ei lähde junia noina päivinä.',
    to: 'Asemalle {station} ei saavu junia noina päivinä.',
  },
};
