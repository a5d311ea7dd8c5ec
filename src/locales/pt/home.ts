import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} comboio em circulação',
      other: '{count} comboios em circulação',
    },
    none: 'Não há comboios em circulação',
    open: 'Abrir o mapa',
    scheduled: 'Segundo o horário. Abrir o mapa',
    noneKnown: 'Não constam comboios em circulação',
  },
  routes: {
    heading: 'Percursos guardados',
    empty: 'Guarde um percurso na pesquisa de ligações',
    elsewhere: 'Abre o horário: {market}',
    gone: '{station} já não consta do horário',
    noDepartures: 'Sem ligações nos próximos {days} dias',
    edit: 'Mudar o nome ou eliminar {route}',
    editTitle: 'Percurso guardado',
    name: 'Nome',
    delete: 'Eliminar',
    otherWays: 'Toque para procurar alternativas.',
  },
};
