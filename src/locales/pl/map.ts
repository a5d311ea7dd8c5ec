import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Mapa pociągów w trasie. Panel także je wymienia.',
  trains: {
    title: 'Pociągi',
    count: {
      one: '{count} pociąg',
      few: '{count} pociągi',
      many: '{count} pociągów',
      other: '{count} pociągu',
    },
    running: 'Teraz w trasie',
    scheduled: 'Planowo teraz w trasie',
    day: 'odjazd: {weekday}',
    inView: {
      running: 'W widoku, z {total} w trasie',
      scheduled: 'W widoku, z {total} według rozkładu',
    },
    showOutside: 'Pokaż pociągi poza widokiem',
    hideOutside: 'Ukryj pociągi poza widokiem',
  },
  empty: {
    current: {
      title: 'Teraz nic nie jedzie',
      message: 'Przybliż i dotknij stacji, aby zobaczyć najbliższy odjazd.',
    },
    notStarted: {
      title: 'Rozkład jeszcze nie obowiązuje',
      message: 'Pociągi pojawią się tu od jego pierwszego dnia.',
    },
    ended: {
      title: 'Rozkład wygasł',
      message:
        'Pociągi mogą nadal kursować: sprawdź u przewoźnika, zanim wczyta się nowy.',
    },
  },
  choice: { title: 'Który?', gone: 'Te pociągi nie są już w trasie' },
  nearby: {
    title: 'Najbliższe stacje',
    away: '{distance} km stąd',
    searching: 'Ustalanie lokalizacji',
    failed: 'Nie udało się ustalić lokalizacji',
    failedHint: 'Sprawdź, czy lokalizacja jest włączona.',
    far: 'W tym rozkładzie nie ma stacji w pobliżu',
    switch: 'Zmień kraj: {market}',
  },
  controls: {
    resume: 'Trzymaj pociąg w widoku',
    whole: 'Pokaż wszystkie pociągi',
    myLocation: 'Moja lokalizacja',
  },
  credits: {
    title: 'Źródła',
    message:
      'Pozycje są obliczane z godzin i nie pochodzą z GPS. Linia przerywana oznacza tor o nieznanym przebiegu.',
    timetable: 'Rozkład',
    map: 'Mapa',
  },
  failed: {
    title: 'Nie można wyświetlić mapy',
    message: 'Lista pociągów i tablice nadal działają.',
  },
  location: {
    use: 'Użyj mojej lokalizacji',
    askable: 'Znajdź najbliższe stacje',
    granted: 'Włączona. Lokalizacja zostaje na tym urządzeniu.',
    blocked: 'Wyłączona. Zezwól na lokalizację w ustawieniach.',
    blockedInBrowser:
      'Wyłączona. Zezwól na lokalizację w ustawieniach witryny.',
  },
  legend: {
    label: 'Filtruj według rodzaju pociągu lub linii',
    all: 'Wszystkie rodzaje i linie',
    none: 'O tej porze nie ma takiego pociągu',
  },
  spot: { hint: 'Na środku mapy lub dotknij toru' },
};
