import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Ladataan aikataulua',
    reading: 'Luetaan aikataulua',
    track: 'Sijoitetaan junia radalle',
    packing: 'Tallennetaan offline-käyttöön',
  },
  step: 'Vaihe {step}/{steps}',
  large: {
    title: 'Ladataanko tämä aikataulu?',
    message:
      'Latauksen koko on vähintään {megabytes} Mt. Mobiilidatasta voi aiheutua kuluja.',
    update: 'Uudempi aikataulu on saatavilla (vähintään {megabytes} Mt)',
    updating: 'Päivitetään aikataulua',
    accept: 'Lataa',
  },
  missing: 'Yhdistä verkkoon ladataksesi aikataulut',
  notices: {
    sample: 'Esimerkkiaikataulu',
    offline: 'Ei yhteyttä – aikataulu päivältä {date}',
    notUpdated: 'Päivitys epäonnistui – aikataulu päivältä {date}',
    ended: 'Tämä aikataulu päättyi {date}',
    notStarted: 'Tämä aikataulu alkaa {date}',
    calculated: 'Sijainnit laskettu aikataulusta',
    live: 'Reaaliaikatiedot ovat ajan tasalla',
    liveAge: 'Reaaliaikatiedot päivitetty {age} sitten',
    liveUnavailable: 'Reaaliaikatietoja ei saatavilla',
    missingFeeds: 'Junia puuttuu. Lataus epäonnistui: {feeds}',
    outdatedFeeds:
      'Päivitys epäonnistui: {feeds} – näytetään viimeisin aikataulu',
  },
  failures: {
    unreachable: 'Aikataulupalvelimeen ei saatu yhteyttä.',
    timedOut: 'Aikataulupalvelin ei vastannut ajoissa.',
    refused: 'Aikataulupalvelin esti latauksen.',
    cutOff: 'Aikataulun lataus keskeytyi.',
    cancelled: 'Lataus peruutettiin.',
    storage: 'Aikataulua ei voitu tallentaa. Vapauta laitteelta tilaa.',
    notZip: 'Palvelin lähetti jotain muuta kuin aikataulun.',
    damaged: 'Ladattu aikataulu on vioittunut.',
    missingTable: 'Ladattu aikataulu on puutteellinen.',
    badTable: 'Ladattua aikataulua ei voitu lukea.',
    noTrains: 'Ladatussa aikataulussa ei ole junia.',
    tooLarge: 'Aikataulu on liian suuri tälle sovellukselle.',
  },
  failed: {
    cancelled: 'Ei vielä aikataulua',
    storage: 'Tallennustila ei riitä',
    download: 'Lataus epäonnistui',
    content: 'Tätä aikataulua ei voi käyttää',
  },
  alerts: {
    spoken: 'Liikennetiedote: {text}',
    showAll: 'Näytä kaikki tiedotteet ({total})',
    openPage: 'Lisätietoja liikennöitsijältä',
  },
  addedTrainGone:
    'Tämä lisäjuna näkyy vain reaaliaikatiedoissa, eikä se ole niissä nyt. Se on ehkä jo perillä, tai verkkoyhteyttä ei ole.',
  removed: {
    title: 'Aikataulu poistettu',
    message: 'Lataa se uudelleen, niin näet junat.',
    failed: 'Aikataulua ei voitu poistaa.',
  },
};
