import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Kulussa olevien junien kartta. Junat on lueteltu myös paneelissa.',
  trains: {
    title: 'Junat',
    count: { one: '{count} juna', other: '{count} junaa' },
    running: 'Nyt kulussa',
    scheduled: 'Aikataulun mukaan nyt kulussa',
    day: 'Lähtöpäivä {weekday}',
    inView: {
      running: 'Näkymässä, kulussa yhteensä {total}',
      scheduled: 'Näkymässä, aikataulussa yhteensä {total}',
    },
    showOutside: 'Näytä näkymän ulkopuoliset junat',
    hideOutside: 'Piilota näkymän ulkopuoliset junat',
  },
  empty: {
    current: {
      title: 'Junia ei ole nyt kulussa',
      message: 'Lähennä ja napauta asemaa, niin näet sen seuraavan lähdön.',
    },
    notStarted: {
      title: 'Aikataulu ei ole vielä voimassa',
      message: 'Junat näkyvät tässä sen ensimmäisestä päivästä alkaen.',
    },
    ended: {
      title: 'Aikataulu on päättynyt',
      message:
        'Junat voivat silti kulkea: tarkista liikennöitsijältä, kunnes uusi aikataulu on ladattu.',
    },
  },
  choice: {
    title: 'Mikä näistä?',
    gone: 'Nämä junat eivät ole enää kulussa',
  },
  nearby: {
    title: 'Lähimmät asemat',
    away: '{distance} km:n päässä',
    searching: 'Haetaan sijaintiasi',
    failed: 'Sijaintiasi ei löytynyt',
    failedHint: 'Tarkista, että laitteen sijainti on käytössä.',
    far: 'Tässä aikataulussa ei ole asemia lähelläsi',
    switch: 'Vaihda maaksi {market}',
  },
  controls: {
    resume: 'Pidä juna näkyvissä',
    whole: 'Näytä kaikki junat',
    myLocation: 'Oma sijainti',
  },
  credits: {
    title: 'Lähteet',
    message:
      'Sijainnit lasketaan kulkuajoista, eivätkä ne ole GPS-havaintoja. Katkoviiva tarkoittaa rataa, jonka linjaus ei ole tiedossa.',
    timetable: 'Aikataulu',
    map: 'Kartta',
  },
  failed: {
    title: 'Karttaa ei voi näyttää',
    message: 'Junaluettelo ja aikataulunäytöt toimivat edelleen.',
  },
  location: {
    use: 'Käytä sijaintiani',
    askable: 'Etsi lähimmät asemat',
    granted: 'Käytössä. Sijaintisi pysyy tällä laitteella.',
    blocked: 'Ei käytössä. Salli sijainti asetuksissa.',
    blockedInBrowser:
      'Ei käytössä. Salli sijainti selaimen sivustoasetuksissa.',
  },
  legend: {
    label: 'Suodata junatyypin tai linjan mukaan',
    all: 'Kaikki tyypit ja linjat',
    none: 'Ei tällaisia junia tähän aikaan',
  },
  spot: { hint: 'Kartan keskellä, tai napauta rataa' },
};
