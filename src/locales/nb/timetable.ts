import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Laster ned rutetabellen',
    reading: 'Leser rutetabellen',
    track: 'Plasserer togene på sporet',
    packing: 'Lagrer den for bruk uten nett',
  },
  step: 'Trinn {step} av {steps}',
  large: {
    title: 'Laste ned denne rutetabellen?',
    message:
      'Nedlastingen er på minst {megabytes} MB. Det kan påløpe kostnader for mobildata.',
    update: 'En nyere rutetabell er tilgjengelig (minst {megabytes} MB)',
    updating: 'Oppdaterer rutetabellen',
    accept: 'Last ned',
  },
  missing: 'Koble til nettet for å laste rutetabeller',
  notices: {
    sample: 'Eksempelrutetabell',
    offline: 'Frakoblet – rutetabell fra {date}',
    notUpdated: 'Kunne ikke oppdatere – rutetabell fra {date}',
    ended: 'Denne rutetabellen utløp {date}',
    notStarted: 'Denne rutetabellen gjelder fra {date}',
    calculated: 'Posisjoner beregnet fra rutetabellen',
    live: 'Sanntidsdata er oppdatert',
    liveAge: 'Sanntidsdata oppdatert for {age} siden',
    liveUnavailable: 'Sanntidsdata er utilgjengelige',
    missingFeeds: 'Tog mangler: kunne ikke laste inn {feeds}',
    outdatedFeeds: 'Kunne ikke oppdatere {feeds} – viser siste rutetabell',
  },
  failures: {
    unreachable: 'Fikk ikke kontakt med serveren for rutetabellen.',
    timedOut: 'Serveren for rutetabellen brukte for lang tid på å svare.',
    refused: 'Serveren for rutetabellen avviste nedlastingen.',
    cutOff: 'Nedlastingen av rutetabellen ble brutt.',
    cancelled: 'Nedlastingen ble avbrutt.',
    storage: 'Kunne ikke lagre rutetabellen. Frigjør plass på denne enheten.',
    notZip: 'Serveren sendte noe som ikke er en rutetabell.',
    damaged: 'Den nedlastede rutetabellen er skadet.',
    missingTable: 'Den nedlastede rutetabellen er ufullstendig.',
    badTable: 'Kunne ikke lese den nedlastede rutetabellen.',
    noTrains: 'Den nedlastede rutetabellen har ingen tog.',
    tooLarge: 'Rutetabellen er for stor for denne appen.',
  },
  failed: {
    cancelled: 'Ingen rutetabell ennå',
    storage: 'Ikke nok lagringsplass',
    download: 'Nedlastingen mislyktes',
    content: 'Denne rutetabellen kan ikke brukes',
  },
  alerts: {
    spoken: 'Trafikkmelding: {text}',
    showAll: 'Vis alle meldinger ({total})',
    openPage: 'Mer fra operatøren',
  },
  addedTrainGone:
    'Dette ekstratoget finnes bare i sanntidsdata, og står ikke der nå. Det kan ha kommet fram, eller du kan være frakoblet.',
  removed: {
    title: 'Rutetabellen er fjernet',
    message: 'Last den ned på nytt for å se togene.',
    failed: 'Rutetabellen kunne ikke fjernes.',
  },
};
