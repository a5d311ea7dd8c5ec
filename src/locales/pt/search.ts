import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Pesquisar',
  prompt: 'Pesquisar comboios e estações',
  by: {
    label: 'Pesquisar por',
    number: 'N.º comboio',
    route: 'Percurso',
    station: 'Estação',
  },
  placeholder: {
    number: 'Número do comboio',
    route: 'Percurso ou terminais',
    station: 'Estação, cidade ou código',
  },
  busiest: 'Estações com mais comboios',
  keepTyping: 'Escreva pelo menos 2 carateres',
  oneDigit: 'Para o comboio {digit}, escreva «0{digit}» ou «#{digit}».',
  noMatches: 'Sem resultados ({market})',
  noMatchesHint: 'Verifique a ortografia ou escolha outro país nas Definições.',
  tryBy: {
    number: 'Ver comboios encontrados',
    route: 'Ver percursos encontrados',
    station: 'Ver estações encontradas',
  },
  run: {
    next: 'Próxima viagem: {day}, {time}',
    current: 'Viagem atual: {day}, {time}',
    last: 'Última viagem: {day}, {time}',
  },
  connections: {
    title: 'Procurar uma ligação',
    subtitle: 'Direta ou com um transbordo',
  },
  recent: 'Estações recentes',
  fromTown: 'A {distance} km de {town}',
};
