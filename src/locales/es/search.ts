import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Buscar',
  prompt: 'Buscar trenes y estaciones',
  by: {
    label: 'Buscar por',
    number: 'N.º de tren',
    route: 'Ruta',
    station: 'Estación',
  },
  placeholder: {
    number: 'Número de tren',
    route: 'Ruta, u origen y destino',
    station: 'Estación, ciudad o código',
  },
  busiest: 'Estaciones con más trenes',
  keepTyping: 'Escribe al menos 2 caracteres',
  oneDigit: 'Para el tren {digit}, escribe «0{digit}» o «#{digit}».',
  noMatches: 'Sin resultados en {market}',
  noMatchesHint: 'Revisa la ortografía o elige otro país en Ajustes.',
  tryBy: {
    number: 'Ver trenes que coinciden',
    route: 'Ver rutas que coinciden',
    station: 'Ver estaciones que coinciden',
  },
  run: {
    next: 'Próximo viaje: {day}, {time}',
    current: 'Viaje actual: {day}, {time}',
    last: 'Último viaje: {day}, {time}',
  },
  connections: {
    title: 'Buscar una conexión',
    subtitle: 'Directa o con un transbordo',
  },
  recent: 'Estaciones recientes',
  fromTown: 'A {distance} km de {town}',
};
