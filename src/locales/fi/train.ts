import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Junan tiedot',
  journey: '{from} – {to}',
  showOnMap: 'Näytä kartalla',
  view3d: '3D-näkymä',
  platform: 'Raide {platform}',
  time: {
    about: 'noin {time}',
    insteadOf: '{time}, aikataulun mukaan {planned}',
    onDay: '{weekday} klo {time}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} myöhässä',
    spokenEarly: '{duration} etuajassa',
    onTime: 'Ajallaan',
    cancelled: 'Peruttu',
    skipped: 'Ei pysähdy',
    beforeChange: 'Ennen kellojen siirtoa',
    afterChange: 'Kellojen siirron jälkeen',
    in: '{duration} kuluttua',
    now: 'nyt',
  },
  progress: {
    scheduled: {
      before: 'Aikataulun mukaan lähtee asemalta {station}',
      at: 'Aikataulun mukaan asemalla {station}',
      between: 'Aikataulun mukaan välillä {from} – {to}',
      after: 'Aikataulun mukaan saapunut asemalle {station}',
    },
    live: {
      before: 'Arvioitu lähtö asemalta {station}',
      at: 'Asemalla {station}',
      between: 'Välillä {from} – {to}',
      after: 'Saapunut asemalle {station}',
    },
    cancelled: 'Tämä juna on peruttu',
    arrives: 'Saapuu {time}',
    leaves: 'Lähtee {time}',
    dayAndTime: '{day} klo {time}',
    travelled: '{distance} km kuljettu',
    left: '{distance} km jäljellä',
    noLiveData: 'Tästä junasta ei ole reaaliaikatietoja',
  },
  stops: {
    heading: { one: '{count} pysähdys', other: '{count} pysähdystä' },
    localTimes: 'Paikalliset ajat ({zones})',
    showEarlier: {
      one: 'Näytä {count} aiempi pysähdys',
      other: 'Näytä {count} aiempaa pysähdystä',
    },
    first: 'Lähtöasema',
    next: 'Seuraava asema',
    current: 'Nykyinen asema',
    arrives: 'saapuu {time}',
    departs: 'lähtee {time}',
    waits: 'Pysähdys {duration}',
    setDownOnly: 'Vain junasta poistuville',
    pickUpOnly: 'Vain junaan nouseville',
    estimated: 'Arvioitu aika',
    zoneForward: 'Kello siirtyy {duration} eteenpäin ({zone})',
    zoneBack: 'Kello siirtyy {duration} taaksepäin ({zone})',
    onRequest: 'Pysähtyy tarvittaessa',
  },
  days: {
    previous: 'Edellinen vuoro, {date}',
    next: 'Seuraava vuoro, {date}',
    daily: 'Kulkee päivittäin',
    mostDays: 'Kulkee useimpina päivinä',
    weekly: 'Kulkupäivät: {days}',
    mostWeeks: 'Kulkupäivät yleensä: {days}',
    range: '{first}–{last}',
    irregular: 'Kulkee vain tiettyinä päivinä',
  },
  related: {
    coupled: '{train} asemalle {station}',
    coupledNote: 'Kulkee yhteen kytkettynä välillä {from} – {to}',
    onward: 'Jatkaa junana {train}',
    onwardNote: 'Pysy junassa asemalla {from}, jos määränpääsi on {to}',
    inward: 'Saapuu junana {train}',
    inwardNote: 'Välillä {from} – {to}',
  },
  corrected: {
    arizonaZone:
      'Arizonan pysähdykset näytetään Arizonan ajassa; liikennöitsijän tiedostossa niillä on eri aikavyöhyke.',
    arizonaHour:
      'Arizonan ajat on korjattu: liikennöitsijän tiedostossa ne ovat tunnin liian myöhään.',
    serviceDay:
      'Päivämäärä on korjattu: liikennöitsijän tiedostossa juna on päivän liian aikaisin.',
    gulfZone:
      'Meksikonlahden rannikon pysähdykset näytetään Central-ajassa; liikennöitsijän tiedostossa on Eastern-aika.',
    gulfHour:
      'Meksikonlahden rannikon ajat on korjattu: liikennöitsijän tiedostossa ne ovat tunnin liian aikaisin.',
    clockChange: 'Ajat on korjattu kellojen siirtoyön mukaan.',
    stopPosition:
      'Yhden aseman sijainti on arvio: liikennöitsijän tiedostossa se on kaukana radasta.',
  },
  miniMap: {
    label: 'Kartta radasta välillä {from} – {to}',
    approximate: 'Katkoviiva: radan linjaus ei ole tiedossa',
  },
  unknown: {
    title: 'Junaa ei löytynyt',
    message:
      'Aikataulussa ei ole junaa ”{id}”. Sen numero on ehkä muuttunut, tai se ei enää kulje.',
  },
  otherDay: {
    title: 'Ei kulje tänä päivänä',
    message: 'Aikataulussa ei ole junaa {train} tälle päivälle ({date}).',
    badDate: 'Junan {train} linkissä ei ole kelvollista päivämäärää.',
    open: 'Avaa vuoro: {date}',
  },
  unknownMarket: {
    title: 'Maata ei löytynyt',
    message:
      'Linkki koskee maata ”{code}”, jonka aikataulua sovelluksessa ei ole.',
  },
};
