import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Maa',
  language: 'Kieli',
  deviceLanguage: 'Laitteen kieli',
  notifications: 'Ilmoitukset',
  notificationsDetail: 'Seuraamistasi junista',
  account: 'Tili',
  about: 'Tietoja',
  disclaimer:
    'Train Timetable Map ei ole sidoksissa mihinkään liikennöitsijään. Ajat perustuvat julkaistuihin aikatauluihin, joten tarkista ne liikennöitsijältä ennen matkaa.',
  version: 'Versio {version}',
  sources: {
    title: 'Tietolähteet',
    all: 'Kaikkien maiden lähteet',
    licence: 'Lisenssi: {licence}',
    noLicence: 'Avointa lisenssiä ei ole ilmoitettu',
    downloaded: 'Ladattu {date}',
    notDownloaded: 'Ei ladattu',
    sample: 'Tämän aikataulun tilalla on kuvitteellinen esimerkki.',
    attributions: 'Sisältää tietoja lähteistä: {names}',
    corrected: 'Sovellus korjaa nämä julkaistun tiedoston virheet:',
    track: {
      surveyed:
        'Reitit perustuvat kartoitettuihin ratoihin tiedostosta {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Jos julkaisija ei anna reittiä, käytetään sovelluksen likimääräisiä ratoja. Natural Earth, vapaasti käytettävissä.',
      published: 'Reitit julkaisijan mukaan.',
    },
  },
  markets: {
    US: 'Yhdysvallat',
    PL: 'Puola',
    BE: 'Belgia',
    DE: 'Saksa',
    NL: 'Alankomaat',
    FR: 'Ranska',
    ES: 'Espanja',
    FI: 'Suomi',
    CA: 'Kanada',
    GB: 'Iso-Britannia',
    CH: 'Sveitsi',
    NO: 'Norja',
    AT: 'Itävalta',
    IT: 'Italia',
    HR: 'Kroatia',
    IE: 'Irlanti',
    PT: 'Portugali',
    SE: 'Ruotsi',
    AU: 'Australia',
  },
  privacy: {
    title: 'Tietosuoja',
    stored:
      'Sovellus ei seuraa sinua eikä tallenna tai lähetä sijaintiasi. Asetukset, tallennetut reitit ja seuratut junat pysyvät tällä laitteella ja sen varmuuskopioissa.',
    downloads:
      'Aikatauluja ja reaaliaikatietoja toimittavat palvelimet näkevät IP-osoitteesi ja sen, minkä maan tiedot lataat. Haut tehdään tällä laitteella.',
    account:
      'Jos kirjaudut sisään, tilisi tunnus ja ilmoitustunniste voidaan lähettää sovelluksen palvelimelle. Uloskirjautuminen poistaa ne sieltä.',
  },
  storage: {
    title: 'Tallennustila',
    size: '{megabytes} Mt',
    remove: 'Poista',
    removeMarket: 'Poista aikataulu: {market}',
    frees:
      'Tilaa vapautuu {size}. Tallennetut reitit, asemat ja seuratut junat säilyvät, mutta ilman myöhästymisilmoituksia.',
    returns:
      'Aikataulu ladataan uudelleen, kun seuraavan kerran avaat tämän maan.',
    inUse:
      'Tämä aikataulu on käytössä: junia ei näytetä ennen kuin se ladataan uudelleen, viimeistään seuraavalla käynnistyskerralla.',
  },
};
