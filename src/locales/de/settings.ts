import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Land',
  language: 'Sprache',
  deviceLanguage: 'Gerätesprache',
  notifications: 'Mitteilungen',
  notificationsDetail: 'Für Züge, denen du folgst',
  account: 'Konto',
  about: 'Über die App',
  disclaimer:
    'Train Timetable Map ist mit keinem Bahnbetreiber verbunden. Die Zeiten stammen aus veröffentlichten Fahrplänen; prüfe sie vor der Reise beim Betreiber.',
  version: 'Version {version}',
  sources: {
    title: 'Datenquellen',
    all: 'Quellen aller Länder',
    licence: 'Lizenz: {licence}',
    noLicence: 'Keine offene Lizenz angegeben',
    downloaded: 'Geladen am {date}',
    notDownloaded: 'Nicht geladen',
    sample: 'Ein erfundenes Beispiel ersetzt diesen Fahrplan.',
    attributions: 'Mit Daten von {names}',
    corrected: 'Die App korrigiert diese Fehler der veröffentlichten Datei:',
    track: {
      surveyed:
        'Streckenverlauf nach vermessenen Bahnstrecken aus {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Wo der Herausgeber keinen Streckenverlauf liefert, gelten die groben Bahnstrecken der App. Natural Earth, gemeinfrei.',
      published: 'Streckenverlauf laut Herausgeber.',
    },
  },
  markets: {
    US: 'USA',
    PL: 'Polen',
    BE: 'Belgien',
    DE: 'Deutschland',
    NL: 'Niederlande',
    FR: 'Frankreich',
    ES: 'Spanien',
    FI: 'Finnland',
    CA: 'Kanada',
    GB: 'Großbritannien',
    CH: 'Schweiz',
    NO: 'Norwegen',
    AT: 'Österreich',
    IT: 'Italien',
    HR: 'Kroatien',
    IE: 'Irland',
    PT: 'Portugal',
    SE: 'Schweden',
    AU: 'Australien',
  },
  privacy: {
    title: 'Datenschutz',
    stored:
      'Die App verfolgt dich nicht und speichert oder sendet deinen Standort nicht. Einstellungen, gespeicherte Strecken und Züge, denen du folgst, bleiben auf diesem Gerät und in seinen Sicherungen.',
    downloads:
      'Die Server, die Fahrpläne und Live-Daten liefern, sehen deine IP-Adresse und welches Land du lädst. Gesucht wird auf diesem Gerät.',
    account:
      'Wenn du dich anmeldest, können deine Konto-ID und ein Token für Mitteilungen an den Server der App gesendet werden. Beim Abmelden werden sie dort gelöscht.',
  },
  storage: {
    title: 'Speicher',
    size: '{megabytes} MB',
    remove: 'Entfernen',
    removeMarket: 'Fahrplan entfernen: {market}',
    frees:
      'Das gibt {size} frei. Gespeicherte Strecken, Bahnhöfe und verfolgte Züge bleiben erhalten, aber ohne Verspätungsmeldungen.',
    returns:
      'Beim nächsten Öffnen dieses Landes wird der Fahrplan neu geladen.',
    inUse:
      'Dieser Fahrplan wird gerade verwendet: Züge erscheinen erst wieder, wenn er neu geladen ist, spätestens beim nächsten Start.',
  },
};
