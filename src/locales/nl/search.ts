import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Zoeken',
  prompt: 'Zoek treinen en stations',
  by: {
    label: 'Zoeken op',
    number: 'Treinnummer',
    route: 'Lijn',
    station: 'Station',
  },
  placeholder: {
    number: 'Treinnummer',
    route: 'Lijnnaam of eindpunten',
    station: 'Station, plaats of code',
  },
  busiest: 'Drukste stations',
  keepTyping: 'Typ minstens 2 tekens',
  oneDigit: 'Typ ‘0{digit}’ of ‘#{digit}’ voor trein {digit}.',
  noMatches: 'Geen resultaten ({market})',
  noMatchesHint:
    'Controleer de spelling of kies een ander land in Instellingen.',
  tryBy: {
    number: 'Toon gevonden treinen',
    route: 'Toon gevonden lijnen',
    station: 'Toon gevonden stations',
  },
  run: {
    next: 'Volgende rit: {day}, {time}',
    current: 'Huidige rit: {day}, {time}',
    last: 'Laatste rit: {day}, {time}',
  },
  connections: {
    title: 'Plan een reis',
    subtitle: 'Rechtstreeks of met één overstap',
  },
  recent: 'Recente stations',
  fromTown: '{distance} km van {town}',
};
