import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Buscar conexiones',
  from: 'Origen',
  to: 'Destino',
  swap: 'Intercambiar origen y destino',
  timeMeans: 'La hora es de',
  departAfter: 'Salir después de',
  arriveBy: 'Llegar antes de',
  sameStation: 'Elige dos estaciones distintas',
  unknownStation: 'Esta estación no está en el horario. Elige otra.',
  chooseFromList: 'Elige una estación de la lista.',
  start: 'Elige de dónde sales y adónde vas',
  localTimes: 'Horas locales: {from} en {fromZone}, {to} en {toZone}',
  oneZone: 'Horas en {zone}',
  none: {
    title: 'No se han encontrado conexiones',
    after:
      'Solo se han buscado trenes directos y viajes con un transbordo en los {days} días posteriores a esta hora.',
    before:
      'Solo se han buscado trenes directos y viajes con un transbordo en los {days} días anteriores a esta hora.',
    outside: 'No hay horario para esta fecha',
    span: 'El horario es válido del {first} al {last}.',
    tooLate: 'Ya no da tiempo a llegar a esa hora',
    more: 'No hay más conexiones',
  },
  direct: 'Directo',
  changes: { one: '{count} transbordo', other: '{count} transbordos' },
  changeAt: '{duration} de transbordo en {station}',
  departed: 'La hora de salida ya ha pasado',
  details: {
    title: 'Detalles de la conexión',
    towards: 'Dirección {station}',
    showStops: {
      one: 'Ver {count} parada intermedia',
      other: 'Ver {count} paradas intermedias',
    },
    change: 'Transbordo en {station}',
    wait: 'Tiempo de transbordo: {duration}',
    stayAboard: 'Sigue a bordo',
    continuesAs: 'El tren continúa como {train}',
    withdrawn:
      'Un tren está cancelado o no efectúa una parada de esta conexión.',
    missed: 'Los retrasos dejan menos de {duration} para el transbordo.',
    gone: {
      title: 'Conexión no encontrada',
      message: 'El horario ya no incluye esta conexión.',
    },
    searchAgain: 'Buscar de nuevo',
    forbidden: 'El horario ya no permite este transbordo.',
  },
  route: {
    save: 'Guardar esta ruta',
    remove: 'Quitar esta ruta de Inicio',
    removed: 'Ruta eliminada',
  },
  earlier: 'Antes',
  later: 'Después',
  latest: 'Última salida: {day}',
  offers: {
    from: 'Desde {station}, a {distance} km',
    to: 'Hasta {station}, a {distance} km',
    parts: '{first}. Después: {second}',
    ownWay: 'Ve por tu cuenta a {station}, a {distance} km. Tienes {duration}.',
    more: 'Ver más horarios',
  },
  unserved: {
    from: 'Esos días no sale ningún tren de {station}.',
    to: 'Esos días no llega ningún tren a {station}.',
  },
};
