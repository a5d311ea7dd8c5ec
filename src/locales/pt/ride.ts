import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Partida de {station} {time}',
    alighting: 'Chegada a {station} {time}',
  },
  planned: {
    boarding: 'Partida de {station} {time}',
    alighting: 'Chegada a {station} {time}',
  },
  gone: {
    boarding: 'Este comboio já não parte de {station}.',
    alighting: 'Este comboio já não chega a {station}.',
  },
  myStop: 'A minha paragem',
  choose: 'Escolher a minha paragem',
  change: 'Alterar a minha paragem',
  clear: 'Remover as minhas paragens',
  end: { boarding: 'Embarque', alighting: 'Saída' },
  chooseHint: 'Se vai esperar alguém, escolha onde essa pessoa sai.',
  daysHours: '{days} d {hours} h',
  calendar: 'Adicionar ao calendário',
  spokenDays: { one: '{count} dia', other: '{count} dias' },
};
