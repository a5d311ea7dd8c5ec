import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Karta över tåg i trafik. De visas också i panelen.',
  trains: {
    title: 'Tåg',
    count: { one: '{count} tåg', other: '{count} tåg' },
    running: 'I trafik nu',
    scheduled: 'I trafik nu enligt tidtabell',
    day: 'Avgång {weekday}',
    inView: {
      running: 'I bild, av {total} på väg',
      scheduled: 'I bild, av {total} enligt tidtabellen',
    },
    showOutside: 'Visa tågen utanför bild',
    hideOutside: 'Dölj tågen utanför bild',
  },
  empty: {
    current: {
      title: 'Inga tåg går just nu',
      message: 'Zooma in och tryck på en station för att se nästa avgång.',
    },
    notStarted: {
      title: 'Tidtabellen gäller inte än',
      message: 'Tågen visas här från dess första dag.',
    },
    ended: {
      title: 'Tidtabellen har gått ut',
      message:
        'Tåg kan fortfarande gå: kontrollera med tågbolaget tills en ny har hämtats.',
    },
  },
  choice: {
    title: 'Vad vill du se?',
    gone: 'De här tågen är inte längre i trafik',
  },
  nearby: {
    title: 'Närmaste stationer',
    away: '{distance} km bort',
    searching: 'Söker din plats',
    failed: 'Din plats kunde inte hittas',
    failedHint: 'Kontrollera att platstjänster är på för enheten.',
    far: 'Den här tidtabellen har ingen station nära dig',
    switch: 'Byt till {market}',
  },
  controls: {
    resume: 'Håll tåget i bild',
    whole: 'Visa alla tåg',
    myLocation: 'Min plats',
  },
  credits: {
    title: 'Källor',
    message:
      'Positionerna beräknas från tider och är inte gps-mätningar. En streckad linje visar spår vars sträckning är okänd.',
    timetable: 'Tidtabell',
    map: 'Karta',
  },
  failed: {
    title: 'Kartan kan inte visas',
    message: 'Tåglistan och stationstavlorna fungerar fortfarande.',
  },
  location: {
    use: 'Använd min plats',
    askable: 'Hitta stationerna närmast dig',
    granted: 'På. Din plats stannar på enheten.',
    blocked: 'Av. Tillåt platsåtkomst i inställningarna.',
    blockedInBrowser:
      'Av. Tillåt platsåtkomst i webbläsarens webbplatsinställningar.',
  },
  legend: {
    label: 'Filtrera efter tågtyp eller linje',
    all: 'Alla typer och linjer',
    none: 'Inga sådana tåg vid den här tiden',
  },
  spot: { hint: 'Mitt på kartan, eller tryck på ett spår' },
};
