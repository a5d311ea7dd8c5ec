import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Partenza da {station} {time}',
    alighting: 'Arrivo a {station} {time}',
  },
  planned: {
    boarding: 'Partenza da {station} {time}',
    alighting: 'Arrivo a {station} {time}',
  },
  gone: {
    boarding: 'Questo treno non parte più da {station}.',
    alighting: 'Questo treno non arriva più a {station}.',
  },
  myStop: 'La mia fermata',
  choose: 'Scegli la mia fermata',
  change: 'Cambia la mia fermata',
  clear: 'Rimuovi le mie fermate',
  end: { boarding: 'Salita', alighting: 'Discesa' },
  chooseHint: 'Se aspetti qualcuno, scegli dove scende.',
  daysHours: '{days} g {hours} h',
  calendar: 'Aggiungi al calendario',
  spokenDays: { one: '{count} giorno', other: '{count} giorni' },
};
