import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Salida de {station} {time}',
    alighting: 'Llegada a {station} {time}',
  },
  planned: {
    boarding: 'Salida de {station} {time}',
    alighting: 'Llegada a {station} {time}',
  },
  gone: {
    boarding: 'Este tren ya no sale de {station}.',
    alighting: 'Este tren ya no llega a {station}.',
  },
  myStop: 'Mi parada',
  choose: 'Elegir mi parada',
  change: 'Cambiar mi parada',
  clear: 'Quitar mis paradas',
  end: { boarding: 'Subir', alighting: 'Bajar' },
  chooseHint: 'Si esperas a alguien, elige dónde se baja.',
  daysHours: '{days} d {hours} h',
  calendar: 'Añadir al calendario',
  spokenDays: { one: '{count} día', other: '{count} días' },
};
