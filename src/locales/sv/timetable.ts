import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Hämtar tidtabellen',
    reading: 'Läser tidtabellen',
    track: 'Placerar tågen på spåret',
    packing: 'Sparar för användning offline',
  },
  step: 'Steg {step} av {steps}',
  large: {
    title: 'Hämta den här tidtabellen?',
    message:
      'Hämtningen är på minst {megabytes} MB. Avgifter för mobildata kan tillkomma.',
    update: 'Det finns en nyare tidtabell (minst {megabytes} MB)',
    updating: 'Uppdaterar tidtabellen',
    accept: 'Hämta',
  },
  missing: 'Anslut för att hämta tidtabeller',
  notices: {
    sample: 'Exempeltidtabell',
    offline: 'Offline – tidtabell från {date}',
    notUpdated: 'Kunde inte uppdatera – tidtabell från {date}',
    ended: 'Tidtabellen gällde till och med {date}',
    notStarted: 'Tidtabellen gäller från {date}',
    calculated: 'Positioner beräknade från tidtabellen',
    live: 'Realtidsdata är aktuella',
    liveAge: 'Realtidsdata uppdaterades för {age} sedan',
    liveUnavailable: 'Realtidsdata saknas',
    missingFeeds: 'Tåg saknas: det gick inte att läsa in {feeds}',
    outdatedFeeds:
      'Det gick inte att uppdatera {feeds} – visar senaste tidtabellen',
  },
  failures: {
    unreachable: 'Tidtabellens server gick inte att nå.',
    timedOut: 'Tidtabellens server svarade inte i tid.',
    refused: 'Tidtabellens server nekade hämtningen.',
    cutOff: 'Anslutningen bröts när tidtabellen hämtades.',
    cancelled: 'Hämtningen avbröts.',
    storage: 'Tidtabellen kunde inte sparas. Frigör utrymme på enheten.',
    notZip: 'Servern skickade något som inte är en tidtabell.',
    damaged: 'Den hämtade tidtabellen är skadad.',
    missingTable: 'Den hämtade tidtabellen är ofullständig.',
    badTable: 'Den hämtade tidtabellen kunde inte läsas.',
    noTrains: 'Den hämtade tidtabellen har inga tåg.',
    tooLarge: 'Tidtabellen är för stor för appen.',
  },
  failed: {
    cancelled: 'Ingen tidtabell ännu',
    storage: 'Utrymmet räcker inte',
    download: 'Hämtningen misslyckades',
    content: 'Tidtabellen går inte att använda',
  },
  alerts: {
    spoken: 'Trafikmeddelande: {text}',
    showAll: 'Visa alla meddelanden ({total})',
    openPage: 'Mer från operatören',
  },
  addedTrainGone:
    'Det här extratåget finns bara i realtidsdata och saknas där just nu. Det kan ha kommit fram, eller så är du offline.',
  removed: {
    title: 'Tidtabellen är borttagen',
    message: 'Hämta den igen för att se tågen.',
    failed: 'Tidtabellen kunde inte tas bort.',
  },
};
