import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Land',
  language: 'Taal',
  deviceLanguage: 'Taal van apparaat',
  notifications: 'Meldingen',
  notificationsDetail: 'Voor de treinen die je volgt',
  account: 'Account',
  about: 'Over',
  disclaimer:
    'Train Timetable Map is niet verbonden aan een vervoerder. De tijden komen uit gepubliceerde dienstregelingen, dus controleer ze voor je reis bij de vervoerder.',
  version: 'Versie {version}',
  sources: {
    title: 'Gegevensbronnen',
    all: 'Bronnen van alle landen',
    licence: 'Licentie: {licence}',
    noLicence: 'Geen open licentie vermeld',
    downloaded: 'Gedownload: {date}',
    notDownloaded: 'Niet gedownload',
    sample: 'Een fictief voorbeeld vervangt deze dienstregeling.',
    attributions: 'Met gegevens van {names}',
    corrected: 'De app corrigeert deze fouten in het gepubliceerde bestand:',
    track: {
      surveyed:
        'Tracé volgens ingemeten spoorlijnen uit {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Waar de uitgever geen tracé geeft, gelden de globale spoorlijnen van de app. Natural Earth, publiek domein.',
      published: 'Tracé volgens de uitgever.',
    },
  },
  markets: {
    US: 'Verenigde Staten',
    PL: 'Polen',
    BE: 'België',
    DE: 'Duitsland',
    NL: 'Nederland',
    FR: 'Frankrijk',
    ES: 'Spanje',
    FI: 'Finland',
    CA: 'Canada',
    GB: 'Groot-Brittannië',
    CH: 'Zwitserland',
    NO: 'Noorwegen',
    AT: 'Oostenrijk',
    IT: 'Italië',
    HR: 'Kroatië',
    IE: 'Ierland',
    PT: 'Portugal',
    SE: 'Zweden',
    AU: 'Australië',
  },
  privacy: {
    title: 'Privacy',
    stored:
      'De app volgt je niet en bewaart of verstuurt je locatie niet. Instellingen, bewaarde routes en gevolgde treinen blijven op dit apparaat en in de back-ups ervan.',
    downloads:
      'De servers die dienstregelingen en livegegevens leveren, zien je IP-adres en welk land je laadt. Zoeken gebeurt op dit apparaat.',
    account:
      'Als je inlogt, kunnen je account-ID en een meldingstoken naar de server van de app worden gestuurd. Bij uitloggen worden ze daar gewist.',
  },
  storage: {
    title: 'Opslag',
    size: '{megabytes} MB',
    remove: 'Verwijderen',
    removeMarket: 'Dienstregeling verwijderen: {market}',
    frees:
      'Dit maakt {size} vrij. Opgeslagen trajecten, stations en gevolgde treinen blijven bewaard, maar zonder vertragingsmeldingen.',
    returns:
      'De dienstregeling wordt opnieuw gedownload zodra dit land weer wordt geopend.',
    inUse:
      'Deze dienstregeling is in gebruik: er verschijnen pas weer treinen na een nieuwe download, uiterlijk bij de volgende start.',
  },
};
