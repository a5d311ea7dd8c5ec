import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Togdetaljer',
  journey: '{from} til {to}',
  showOnMap: 'Vis på kart',
  view3d: '3D-visning',
  platform: 'Spor {platform}',
  time: {
    about: 'ca. {time}',
    insteadOf: '{time} i stedet for {planned}',
    onDay: '{time} på {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} forsinket',
    spokenEarly: '{duration} før rutetid',
    onTime: 'I rute',
    cancelled: 'Innstilt',
    skipped: 'Stopper ikke',
    beforeChange: 'Før klokken stilles',
    afterChange: 'Etter at klokken er stilt',
    in: 'om {duration}',
    now: 'nå',
  },
  progress: {
    scheduled: {
      before: 'Planlagt avgang fra {station}',
      at: 'Skal etter planen være på {station}',
      between: 'Skal etter planen være mellom {from} og {to}',
      after: 'Skal etter planen ha ankommet {station}',
    },
    live: {
      before: 'Forventet avgang fra {station}',
      at: 'På {station}',
      between: 'Mellom {from} og {to}',
      after: 'Ankommet {station}',
    },
    cancelled: 'Dette toget er innstilt',
    arrives: 'Ankomst {time}',
    leaves: 'Avgang {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km kjørt',
    left: '{distance} km igjen',
    noLiveData: 'Ingen sanntidsdata for dette toget',
  },
  stops: {
    heading: { one: '{count} stopp', other: '{count} stopp' },
    localTimes: 'Lokale tider ({zones})',
    showEarlier: {
      one: 'Vis {count} tidligere stopp',
      other: 'Vis {count} tidligere stopp',
    },
    first: 'Første stopp',
    next: 'Neste stopp',
    current: 'Nåværende stopp',
    arrives: 'ankomst {time}',
    departs: 'avgang {time}',
    waits: 'Står i {duration}',
    setDownOnly: 'Kun avstigning',
    pickUpOnly: 'Kun påstigning',
    estimated: 'Beregnet tid',
    zoneForward: 'Klokken stilles {duration} frem til {zone}',
    zoneBack: 'Klokken stilles {duration} tilbake til {zone}',
    onRequest: 'Stopper på signal',
  },
  days: {
    previous: 'Forrige tur, {date}',
    next: 'Neste tur, {date}',
    daily: 'Går daglig',
    mostDays: 'Går de fleste dager',
    weekly: 'Går {days}',
    mostWeeks: 'Går vanligvis {days}',
    range: '{first}–{last}',
    irregular: 'Går bare enkelte datoer',
  },
  related: {
    coupled: '{train} til {station}',
    coupledNote: 'Kjører sammenkoblet fra {from} til {to}',
    onward: 'Fortsetter som {train}',
    onwardNote: 'Bli om bord på {from} for å reise til {to}',
    inward: 'Ankommer som {train}',
    inwardNote: 'Fra {from} til {to}',
  },
  corrected: {
    arizonaZone:
      'Stopp i Arizona vises i Arizona-tid; togselskapets fil oppgir en annen tidssone.',
    arizonaHour:
      'Tidene i Arizona er rettet: togselskapets fil oppgir dem en time for sent.',
    serviceDay:
      'Datoen er rettet: togselskapets fil oppgir dette toget en dag for tidlig.',
    gulfZone:
      'Stopp på Golfkysten vises i Central Time; operatørens fil oppgir Eastern Time.',
    gulfHour:
      'Tidene på Golfkysten er rettet: operatørens fil har dem én time for tidlig.',
    clockChange: 'Tidene er rettet for natten da klokken stilles.',
    stopPosition:
      'Plasseringen av et stopp er anslått: operatørens fil legger det langt fra linjen.',
  },
  miniMap: {
    label: 'Kart over strekningen fra {from} til {to}',
    approximate: 'Stiplet der traseen er ukjent',
  },
  unknown: {
    title: 'Fant ikke toget',
    message:
      'Rutetabellen har ikke noe tog «{id}». Det kan ha fått nytt nummer eller ha sluttet å gå.',
  },
  otherDay: {
    title: 'Går ikke denne datoen',
    message: '{train} står ikke i rutetabellen {date}.',
    badDate: 'Lenken til {train} har ingen gyldig dato.',
    open: 'Åpne turen {date}',
  },
  unknownMarket: {
    title: 'Fant ikke landet',
    message:
      'Denne lenken gjelder «{code}», som appen ikke har rutetabell for.',
  },
};
