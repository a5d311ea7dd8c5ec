import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Kart over togene som er underveis. De står også i listen i panelet.',
  trains: {
    title: 'Tog',
    count: { one: '{count} tog', other: '{count} tog' },
    running: 'Underveis nå',
    scheduled: 'Underveis nå ifølge rutetabellen',
    day: 'Avgang {weekday}',
    inView: {
      running: 'I utsnittet, av {total} underveis',
      scheduled: 'I utsnittet, av {total} etter ruteplanen',
    },
    showOutside: 'Vis togene utenfor utsnittet',
    hideOutside: 'Skjul togene utenfor utsnittet',
  },
  empty: {
    current: {
      title: 'Ingen tog er underveis nå',
      message: 'Zoom inn og trykk på en stasjon for å se neste avgang.',
    },
    notStarted: {
      title: 'Rutetabellen gjelder ikke ennå',
      message: 'Togene vises her fra første dag den gjelder.',
    },
    ended: {
      title: 'Rutetabellen er utløpt',
      message:
        'Det kan fortsatt gå tog: sjekk med togselskapet til en ny er lastet inn.',
    },
  },
  choice: {
    title: 'Hva vil du se?',
    gone: 'Disse togene er ikke lenger underveis',
  },
  nearby: {
    title: 'Nærmeste stasjoner',
    away: '{distance} km unna',
    searching: 'Finner posisjonen din',
    failed: 'Fant ikke posisjonen din',
    failedHint: 'Sjekk at posisjon er slått på for denne enheten.',
    far: 'Denne ruteplanen har ingen stasjon nær deg',
    switch: 'Bytt til {market}',
  },
  controls: {
    resume: 'Hold toget i bildet',
    whole: 'Vis alle tog',
    myLocation: 'Min posisjon',
  },
  credits: {
    title: 'Kilder',
    message:
      'Posisjonene er beregnet ut fra tider og er ikke GPS-målinger. En stiplet linje viser spor der traseen er ukjent.',
    timetable: 'Rutetabell',
    map: 'Kart',
  },
  failed: {
    title: 'Kartet kan ikke vises',
    message: 'Toglisten og tavlene virker fortsatt.',
  },
  location: {
    use: 'Bruk min posisjon',
    askable: 'Finn stasjonene nærmest deg',
    granted: 'På. Posisjonen din blir på denne enheten.',
    blocked: 'Av. Tillat posisjon i innstillingene.',
    blockedInBrowser:
      'Av. Tillat posisjon i nettleserens innstillinger for nettstedet.',
  },
  legend: {
    label: 'Filtrer etter togtype eller linje',
    all: 'Alle typer og linjer',
    none: 'Ingen slike tog på dette tidspunktet',
  },
  spot: { hint: 'Midt i kartet, eller trykk på et spor' },
};
