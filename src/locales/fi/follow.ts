import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Seuraa',
  unfollow: 'Älä seuraa',
  unfollowTrain: 'Lopeta junan {train} seuraaminen',
  bell: 'Ilmoita tästä junasta',
  heading: 'Seuratut junat',
  departure: 'Lähtö {date} klo {time}',
  notRunning: 'Ei enää aikataulussa',
  reminderAt: 'Muistutus {date} klo {time} paikallista aikaa ({origin}).',
  tooLate: 'Lähtöä edeltävän muistutuksen aika on jo mennyt.',
  switchedOff: 'Ilmoitukset on poistettu käytöstä asetuksissa.',
  denied: 'Tämän sovelluksen ilmoituksia ei ole sallittu.',
  deniedInBrowser:
    'Ilmoitukset on estetty. Salli ne selaimen sivustoasetuksissa.',
  openSettings: 'Avaa asetukset',
  failed: 'Seurattujen junien ilmoituksia ei voitu asettaa.',
  reminder:
    'Lähtee aikataulun mukaan klo {time} asemalta {origin} asemalle {destination}.',
  delayed: {
    one: '{count} minuutin myöhässä. Arviolta asemalla {station} klo {time}.',
    other:
      '{count} minuuttia myöhässä. Arviolta asemalla {station} klo {time}.',
  },
  cancelled: 'Asemalta {origin} klo {time} lähtevä juna on peruttu.',
  unfollowed: 'Seuranta lopetettu: {train}',
  allow: 'Salli',
  mayComeLate:
    'Salli ”Herätykset ja muistutukset”, tai muistutus voi tulla vasta junan lähdettyä.',
  otherStops: 'Seuraat tätä junaa muilla asemilla.',
  useTheseStops: 'Käytä näitä',
  newPlatform: 'Nyt raide {platform} asemalla {station}.',
  arrivalCancelled: 'Asemalle {station} klo {time} saapuva juna on peruttu.',
};
