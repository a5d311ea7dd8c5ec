import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Elegir la hora mostrada',
  pick: 'El mapa muestra {day}, {time}. Elegir fecha y hora',
  pickerHint: 'Zona horaria: {zone}. Horario: {first} – {last}.',
  dayEarlier: 'Mostrar el mapa un día antes',
  dayLater: 'Mostrar el mapa un día después',
  slider: 'Hora del día',
  play: 'Reproducir',
  pause: 'Pausar',
  speed: 'Velocidad {speed}×. Cambiar a {other}×',
  scheduled: 'Programados a la hora mostrada',
  noTrains: 'No hay trenes programados a esta hora',
  badLink:
    'No se puede leer la hora del enlace; el mapa muestra la hora actual.',
};
