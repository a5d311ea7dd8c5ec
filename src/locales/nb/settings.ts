import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Land',
  language: 'Språk',
  deviceLanguage: 'Enhetens språk',
  notifications: 'Varsler',
  notificationsDetail: 'For togene du følger',
  account: 'Konto',
  about: 'Om appen',
  disclaimer:
    'Train Timetable Map er ikke tilknyttet noe togselskap. Tidene kommer fra publiserte rutetabeller, så sjekk med togselskapet før du reiser.',
  version: 'Versjon {version}',
  sources: {
    title: 'Datakilder',
    all: 'Kilder for alle land',
    licence: 'Lisens: {licence}',
    noLicence: 'Ingen åpen lisens oppgitt',
    downloaded: 'Lastet ned {date}',
    notDownloaded: 'Ikke lastet ned',
    sample: 'Et oppdiktet eksempel erstatter denne rutetabellen.',
    attributions: 'Med data fra {names}',
    corrected: 'Appen retter disse feilene i den publiserte filen:',
    track: {
      surveyed:
        'Trasé etter oppmålte jernbanelinjer fra {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Der utgiveren ikke oppgir trasé, brukes appens grove jernbanelinjer. Natural Earth, fri bruk.',
      published: 'Trasé slik utgiveren oppgir den.',
    },
  },
  markets: {
    US: 'USA',
    PL: 'Polen',
    BE: 'Belgia',
    DE: 'Tyskland',
    NL: 'Nederland',
    FR: 'Frankrike',
    ES: 'Spania',
    FI: 'Finland',
    CA: 'Canada',
    GB: 'Storbritannia',
    CH: 'Sveits',
    NO: 'Norge',
    AT: 'Østerrike',
    IT: 'Italia',
    HR: 'Kroatia',
    IE: 'Irland',
    PT: 'Portugal',
    SE: 'Sverige',
    AU: 'Australia',
  },
  privacy: {
    title: 'Personvern',
    stored:
      'Appen sporer deg ikke, og verken lagrer eller sender posisjonen din. Innstillinger, lagrede ruter og tog du følger, blir på denne enheten og i sikkerhetskopiene av den.',
    downloads:
      'Serverne som leverer rutetabeller og sanntidsdata, ser IP-adressen din og hvilket land du laster inn. Søk gjøres på denne enheten.',
    account:
      'Hvis du logger på, kan konto-ID-en din og et varslingstoken sendes til appens server. De slettes der når du logger av.',
  },
  storage: {
    title: 'Lagring',
    size: '{megabytes} MB',
    remove: 'Fjern',
    removeMarket: 'Fjern rutetabell: {market}',
    frees:
      'Dette frigjør {size}. Lagrede strekninger, stasjoner og tog du følger, beholdes, men uten varsler om forsinkelser.',
    returns:
      'Rutetabellen lastes ned på nytt neste gang du åpner dette landet.',
    inUse:
      'Denne rutetabellen er i bruk: Ingen tog vises før den er lastet ned på nytt, senest ved neste oppstart.',
  },
};
