import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Pesquisa de ligações',
  from: 'Origem',
  to: 'Destino',
  swap: 'Trocar origem e destino',
  timeMeans: 'A hora é de',
  departAfter: 'Partir após',
  arriveBy: 'Chegar até',
  sameStation: 'Escolha duas estações diferentes',
  unknownStation: 'Esta estação não consta do horário. Escolha outra.',
  chooseFromList: 'Escolha uma estação da lista.',
  start: 'Escolha de onde parte e para onde vai',
  localTimes: 'Horas locais: {from} em {fromZone}, {to} em {toZone}',
  oneZone: 'Horas em {zone}',
  none: {
    title: 'Nenhuma ligação encontrada',
    after:
      'Só foram procurados comboios diretos e viagens com um transbordo, nos {days} dias após esta hora.',
    before:
      'Só foram procurados comboios diretos e viagens com um transbordo, nos {days} dias antes desta hora.',
    outside: 'Sem horário para esta data',
    span: 'O horário é válido de {first} a {last}.',
    tooLate: 'Já não é possível chegar a essa hora',
    more: 'Não há mais ligações',
  },
  direct: 'Direto',
  changes: { one: '{count} transbordo', other: '{count} transbordos' },
  changeAt: '{duration} para transbordo em {station}',
  departed: 'A hora de partida já passou',
  details: {
    title: 'Detalhes da ligação',
    towards: 'Sentido {station}',
    showStops: {
      one: 'Ver {count} paragem intermédia',
      other: 'Ver {count} paragens intermédias',
    },
    change: 'Transbordo em {station}',
    wait: 'Tempo de transbordo: {duration}',
    stayAboard: 'Fique a bordo',
    continuesAs: 'O comboio continua como {train}',
    withdrawn:
      'Um comboio foi suprimido ou não efetua uma paragem desta ligação.',
    missed: 'Os atrasos deixam menos de {duration} para o transbordo.',
    gone: {
      title: 'Ligação não encontrada',
      message: 'O horário já não inclui esta ligação.',
    },
    searchAgain: 'Pesquisar de novo',
    forbidden: 'O horário já não permite este transbordo.',
  },
  route: {
    save: 'Guardar este percurso',
    remove: 'Remover este percurso do Início',
    removed: 'Percurso eliminado',
  },
  earlier: 'Mais cedo',
  later: 'Mais tarde',
  latest: 'Última partida: {day}',
  offers: {
    from: 'De {station}, a {distance} km',
    to: 'Para {station}, a {distance} km',
    parts: '{first}. Depois: {second}',
    ownWay:
      'Siga pelos seus meios até {station}, a {distance} km. Tem {duration}.',
    more: 'Ver mais horários',
  },
  unserved: {
    from: 'Nesses dias não parte nenhum comboio de {station}.',
    to: 'Nesses dias não chega nenhum comboio a {station}.',
  },
};
