import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Land',
  language: 'Språk',
  deviceLanguage: 'Enhetens språk',
  notifications: 'Aviseringar',
  notificationsDetail: 'För tågen du följer',
  account: 'Konto',
  about: 'Om',
  disclaimer:
    'Train Timetable Map har ingen koppling till något tågbolag. Tiderna kommer från publicerade tidtabeller, så kontrollera med tågbolaget innan du reser.',
  version: 'Version {version}',
  sources: {
    title: 'Datakällor',
    all: 'Källor för alla länder',
    licence: 'Licens: {licence}',
    noLicence: 'Ingen öppen licens angiven',
    downloaded: 'Hämtad {date}',
    notDownloaded: 'Inte hämtad',
    sample: 'Ett påhittat exempel ersätter den här tidtabellen.',
    attributions: 'Med data från {names}',
    corrected: 'Appen rättar följande fel i den publicerade filen:',
    track: {
      surveyed:
        'Sträckning efter inmätta järnvägslinjer från {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Där utgivaren inte anger sträckning används appens ungefärliga järnvägslinjer. Natural Earth, fri att använda.',
      published: 'Sträckning enligt utgivaren.',
    },
  },
  markets: {
    US: 'USA',
    PL: 'Polen',
    BE: 'Belgien',
    DE: 'Tyskland',
    NL: 'Nederländerna',
    FR: 'Frankrike',
    ES: 'Spanien',
    FI: 'Finland',
    CA: 'Kanada',
    GB: 'Storbritannien',
    CH: 'Schweiz',
    NO: 'Norge',
    AT: 'Österrike',
    IT: 'Italien',
    HR: 'Kroatien',
    IE: 'Irland',
    PT: 'Portugal',
    SE: 'Sverige',
    AU: 'Australien',
  },
  privacy: {
    title: 'Integritet',
    stored:
      'Appen spårar dig inte, och varken sparar eller skickar din plats. Inställningar, sparade rutter och följda tåg stannar på enheten och i dess säkerhetskopior.',
    downloads:
      'Servrarna som levererar tidtabeller och realtidsdata ser din IP-adress och vilket land du läser in. Sökningar görs på enheten.',
    account:
      'Om du loggar in kan ditt konto-id och en aviseringstoken skickas till appens server. De raderas där när du loggar ut.',
  },
  storage: {
    title: 'Lagring',
    size: '{megabytes} MB',
    remove: 'Ta bort',
    removeMarket: 'Ta bort tidtabell: {market}',
    frees:
      'Det frigör {size}. Sparade sträckor, stationer och tåg du följer finns kvar, men utan aviseringar om förseningar.',
    returns: 'Tidtabellen hämtas igen nästa gång du öppnar det här landet.',
    inUse:
      'Den här tidtabellen används: inga tåg visas förrän den har hämtats igen, senast vid nästa start.',
  },
};
