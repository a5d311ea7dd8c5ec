import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Panel de la estación',
  kind: 'Salidas o llegadas',
  departures: 'Salidas',
  arrivals: 'Llegadas',
  localTime: 'Hora local {time}',
  pickerHint: 'Hora local en {station} ({zone})',
  earlier: 'Antes',
  later: 'Después',
  backToNow: 'Hora actual',
  from: 'Desde {place}',
  via: 'por {stops}',
  platformShort: 'Vía',
  section: {
    departures: '{train} a {place}',
    arrivals: '{train} desde {place}',
  },
  spoken: {
    departures: '{time}, {train} con destino {place}',
    arrivals: '{time}, {train} procedente de {place}',
  },
  quietDay: {
    departures: 'No hay más salidas este día.',
    arrivals: 'No hay más llegadas este día.',
    passing: 'No hay más trenes previstos este día.',
  },
  lastTrain:
    'No hay trenes posteriores en este horario, que termina el {date}.',
  noTrains: {
    title: 'No hay trenes',
    departures:
      'No hay salidas desde aquí hasta el fin del horario, el {date}.',
    arrivals: 'No hay llegadas aquí hasta el fin del horario, el {date}.',
  },
  before: {
    title: 'Antes del inicio del horario',
    message:
      'Empieza el {date}, por lo que no se conocen los trenes anteriores.',
  },
  beyond: {
    title: 'Después del fin del horario',
    message: 'Hay horarios publicados hasta el {date}. Elige un día anterior.',
  },
  ended: {
    title: 'El horario ha terminado',
    message:
      'Su último día fue el {date}. Puede que sigan circulando trenes: consulta al operador hasta que se cargue uno nuevo.',
  },
  unknown: {
    title: 'Estación no encontrada',
    message:
      'El horario no incluye la estación «{id}». Puede que haya cerrado o tenga otro código.',
  },
  trainKind: { longDistance: 'Larga distancia', regional: 'Regionales' },
  planTrip: 'Viajar desde aquí',
  stationPage: 'Web de la estación',
  star: {
    add: 'Añadir estación a favoritas',
    remove: 'Quitar estación de favoritas',
    heading: 'Estaciones favoritas',
  },
  filter: {
    open: 'Filtrar',
    title: 'Filtrar trenes',
    kinds: 'Tipo de tren',
    field: { departures: 'Para en', arrivals: 'Viene de' },
    station: {
      departures: 'Para en {station}',
      arrivals: 'Viene de {station}',
    },
    call: {
      departures: 'Llega a {station} {time}',
      arrivals: 'Sale de {station} {time}',
    },
    placeholder: 'Nombre de la estación',
    notDirect: 'Sin tren directo',
    clear: 'Mostrar todos los trenes',
    noMatch: 'Ningún tren coincide con el filtro',
    through: 'Con trenes que no paran',
  },
  passing: {
    title: 'Qué pasa por aquí',
    near: 'Entre estaciones. La más cercana: {station}',
    estimated:
      'Las horas con ~ son estimadas. Pueden pasar otros trenes en cualquier momento: no pisar la vía.',
    stops: 'Para aquí',
    noStop: 'No para',
    noTrack: 'Ningún tren de este horario pasa por aquí',
    noTrackHint: 'Toca una vía en el mapa.',
  },
};
