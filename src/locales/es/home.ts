import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} tren en circulación',
      other: '{count} trenes en circulación',
    },
    none: 'Ahora no circula ningún tren',
    open: 'Abrir el mapa',
    scheduled: 'Según el horario. Abrir el mapa',
    noneKnown: 'No constan trenes en circulación',
  },
  routes: {
    heading: 'Rutas guardadas',
    empty: 'Guarda una ruta desde la búsqueda de conexiones',
    elsewhere: 'Abre el horario de {market}',
    gone: '{station} ya no está en el horario',
    noDepartures: 'Sin conexiones en los próximos {days} días',
    edit: 'Renombrar o eliminar {route}',
    editTitle: 'Ruta guardada',
    name: 'Nombre',
    delete: 'Eliminar',
    otherWays: 'Toca para buscar alternativas.',
  },
};
