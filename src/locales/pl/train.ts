import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Szczegóły pociągu',
  journey: '{from} – {to}',
  showOnMap: 'Pokaż na mapie',
  view3d: 'Widok 3D',
  platform: 'Peron {platform}',
  time: {
    about: 'około {time}',
    insteadOf: '{time} zamiast {planned}',
    onDay: '{time}, {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: 'opóźnienie: {duration}',
    spokenEarly: 'przed czasem: {duration}',
    onTime: 'O czasie',
    cancelled: 'Odwołany',
    skipped: 'Bez postoju',
    beforeChange: 'Przed zmianą czasu',
    afterChange: 'Po zmianie czasu',
    in: 'za {duration}',
    now: 'teraz',
  },
  progress: {
    scheduled: {
      before: 'Planowy odjazd ze stacji {station}',
      at: 'Planowo na stacji {station}',
      between: 'Planowo między stacjami {from} i {to}',
      after: 'Planowo dotarł do stacji {station}',
    },
    live: {
      before: 'Przewidywany odjazd ze stacji {station}',
      at: 'Na stacji {station}',
      between: 'Między stacjami {from} i {to}',
      after: 'Dotarł do stacji {station}',
    },
    cancelled: 'Ten pociąg jest odwołany',
    arrives: 'Przyjazd {time}',
    leaves: 'Odjazd {time}',
    dayAndTime: '{day}, {time}',
    travelled: 'Przejechano {distance} km',
    left: 'Zostało {distance} km',
    noLiveData: 'Brak danych na żywo dla tego pociągu',
  },
  stops: {
    heading: {
      one: '{count} postój',
      few: '{count} postoje',
      many: '{count} postojów',
      other: '{count} postoju',
    },
    localTimes: 'Czas lokalny ({zones})',
    showEarlier: {
      one: 'Pokaż {count} wcześniejszy postój',
      few: 'Pokaż {count} wcześniejsze postoje',
      many: 'Pokaż {count} wcześniejszych postojów',
      other: 'Pokaż wcześniejsze postoje: {count}',
    },
    first: 'Stacja początkowa',
    next: 'Następna stacja',
    current: 'Obecna stacja',
    arrives: 'przyjazd {time}',
    departs: 'odjazd {time}',
    waits: 'Postój {duration}',
    setDownOnly: 'Tylko dla wysiadających',
    pickUpOnly: 'Tylko dla wsiadających',
    estimated: 'Czas szacowany',
    zoneForward: 'Czas do przodu o {duration}: {zone}',
    zoneBack: 'Czas do tyłu o {duration}: {zone}',
    onRequest: 'Na żądanie',
  },
  days: {
    previous: 'Poprzedni kurs, {date}',
    next: 'Następny kurs, {date}',
    daily: 'Kursuje codziennie',
    mostDays: 'Kursuje w większość dni',
    weekly: 'Kursuje: {days}',
    mostWeeks: 'Zwykle kursuje: {days}',
    range: '{first}–{last}',
    irregular: 'Kursuje tylko w wybrane dni',
  },
  related: {
    coupled: '{train} do stacji {station}',
    coupledNote: 'Wspólnie na odcinku {from} – {to}',
    onward: 'Dalej jako {train}',
    onwardNote: 'Bez przesiadki na stacji {from} do stacji {to}',
    inward: 'Przyjeżdża jako {train}',
    inwardNote: '{from} – {to}',
  },
  corrected: {
    arizonaZone:
      'Postoje w Arizonie podano w czasie Arizony; plik przewoźnika podaje inną strefę.',
    arizonaHour:
      'Godziny w Arizonie poprawiono: plik przewoźnika podaje je o godzinę za późno.',
    serviceDay:
      'Datę poprawiono: plik przewoźnika podaje ten pociąg o dzień za wcześnie.',
    gulfZone:
      'Postoje nad Zatoką Meksykańską podano w czasie centralnym; plik przewoźnika wskazuje czas wschodni.',
    gulfHour:
      'Godziny nad Zatoką Meksykańską poprawiono: plik przewoźnika podaje je o godzinę za wcześnie.',
    clockChange: 'Godziny poprawiono ze względu na noc zmiany czasu.',
    stopPosition:
      'Położenie jednego z postojów jest szacowane: plik przewoźnika umieszcza go daleko od linii.',
  },
  miniMap: {
    label: 'Mapa trasy {from} – {to}',
    approximate: 'Linia przerywana: nieznany przebieg toru',
  },
  unknown: {
    title: 'Nie znaleziono pociągu',
    message:
      'W rozkładzie nie ma pociągu „{id}”. Mógł zmienić numer lub już nie kursuje.',
  },
  otherDay: {
    title: 'Tego dnia nie kursuje',
    message: 'W rozkładzie nie ma pociągu {train} w dniu {date}.',
    badDate: 'Link do pociągu {train} nie ma poprawnej daty.',
    open: 'Otwórz kurs: {date}',
  },
  unknownMarket: {
    title: 'Nie znaleziono kraju',
    message: 'Ten link dotyczy „{code}”, a aplikacja nie ma takiego rozkładu.',
  },
};
