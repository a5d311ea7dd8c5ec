import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Dienstregeling downloaden',
    reading: 'Dienstregeling lezen',
    track: 'Treinen op het spoor zetten',
    packing: 'Opslaan voor offline gebruik',
  },
  step: 'Stap {step} van {steps}',
  large: {
    title: 'Deze dienstregeling downloaden?',
    message:
      'De download is minstens {megabytes} MB. Er kunnen kosten voor mobiele data gelden.',
    update: 'Er is een nieuwere dienstregeling (minstens {megabytes} MB)',
    updating: 'Dienstregeling bijwerken',
    accept: 'Downloaden',
  },
  missing: 'Ga online om dienstregelingen te laden',
  notices: {
    sample: 'Voorbeelddienstregeling',
    offline: 'Offline – dienstregeling van {date}',
    notUpdated: 'Bijwerken mislukt – dienstregeling van {date}',
    ended: 'Deze dienstregeling liep af op {date}',
    notStarted: 'Deze dienstregeling gaat in op {date}',
    calculated: 'Posities berekend uit de dienstregeling',
    live: 'Livegegevens zijn actueel',
    liveAge: 'Livegegevens van {age} geleden',
    liveUnavailable: 'Livegegevens niet beschikbaar',
    missingFeeds: 'Er ontbreken treinen: laden van {feeds} is mislukt',
    outdatedFeeds:
      '{feeds} niet bijgewerkt – de laatste dienstregeling wordt getoond',
  },
  failures: {
    unreachable: 'De server van de dienstregeling was niet bereikbaar.',
    timedOut: 'De server van de dienstregeling antwoordde niet op tijd.',
    refused: 'De server van de dienstregeling weigerde de download.',
    cutOff: 'De download van de dienstregeling is onderbroken.',
    cancelled: 'De download is geannuleerd.',
    storage:
      'De dienstregeling kon niet worden opgeslagen. Maak ruimte vrij op dit apparaat.',
    notZip: 'De server stuurde iets wat geen dienstregeling is.',
    damaged: 'De gedownloade dienstregeling is beschadigd.',
    missingTable: 'De gedownloade dienstregeling is onvolledig.',
    badTable: 'De gedownloade dienstregeling kon niet worden gelezen.',
    noTrains: 'De gedownloade dienstregeling bevat geen treinen.',
    tooLarge: 'De dienstregeling is te groot voor deze app.',
  },
  failed: {
    cancelled: 'Nog geen dienstregeling',
    storage: 'Onvoldoende opslagruimte',
    download: 'Downloaden mislukt',
    content: 'Deze dienstregeling is onbruikbaar',
  },
  alerts: {
    spoken: 'Reismelding: {text}',
    showAll: 'Alle meldingen tonen ({total})',
    openPage: 'Meer bij de vervoerder',
  },
  addedTrainGone:
    'Deze extra trein staat alleen in de livegegevens en ontbreekt daar nu. Misschien is hij aangekomen, of is er geen verbinding.',
  removed: {
    title: 'Dienstregeling verwijderd',
    message: 'Download deze opnieuw om de treinen te zien.',
    failed: 'De dienstregeling kon niet worden verwijderd.',
  },
};
