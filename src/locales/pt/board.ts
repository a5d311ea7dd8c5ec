import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Painel da estação',
  kind: 'Partidas ou chegadas',
  departures: 'Partidas',
  arrivals: 'Chegadas',
  localTime: 'Hora local {time}',
  pickerHint: 'Hora local em {station} ({zone})',
  earlier: 'Mais cedo',
  later: 'Mais tarde',
  backToNow: 'Hora atual',
  from: 'De {place}',
  via: 'via {stops}',
  platformShort: 'Linha',
  section: {
    departures: '{train} para {place}',
    arrivals: '{train} de {place}',
  },
  spoken: {
    departures: '{time}, {train} com destino a {place}',
    arrivals: '{time}, {train} procedente de {place}',
  },
  quietDay: {
    departures: 'Não há mais partidas neste dia.',
    arrivals: 'Não há mais chegadas neste dia.',
    passing: 'Não há mais comboios previstos neste dia.',
  },
  lastTrain: 'Não há mais comboios neste horário, que termina em {date}.',
  noTrains: {
    title: 'Sem comboios',
    departures: 'Não há partidas daqui até ao fim do horário, em {date}.',
    arrivals: 'Não há chegadas aqui até ao fim do horário, em {date}.',
  },
  before: {
    title: 'Antes do início do horário',
    message:
      'Começa em {date}, pelo que não se conhecem os comboios anteriores.',
  },
  beyond: {
    title: 'Depois do fim do horário',
    message: 'Há horários publicados até {date}. Escolha um dia anterior.',
  },
  ended: {
    title: 'O horário terminou',
    message:
      'O último dia foi {date}. Os comboios podem continuar a circular: consulte o operador até ser carregado um novo horário.',
  },
  unknown: {
    title: 'Estação não encontrada',
    message:
      'O horário não inclui a estação «{id}». Pode ter encerrado ou ter um novo código.',
  },
  trainKind: { longDistance: 'Longo curso', regional: 'Regionais' },
  planTrip: 'Viajar a partir daqui',
  stationPage: 'Site da estação',
  star: {
    add: 'Adicionar estação aos favoritos',
    remove: 'Remover estação dos favoritos',
    heading: 'Estações favoritas',
  },
  filter: {
    open: 'Filtrar',
    title: 'Filtrar comboios',
    kinds: 'Tipo de comboio',
    field: { departures: 'Para em', arrivals: 'Vem de' },
    station: { departures: 'Para em {station}', arrivals: 'Vem de {station}' },
    call: {
      departures: 'Chega a {station} {time}',
      arrivals: 'Parte de {station} {time}',
    },
    placeholder: 'Nome da estação',
    notDirect: 'Sem comboio direto',
    clear: 'Mostrar todos os comboios',
    noMatch: 'Nenhum comboio corresponde ao filtro',
    through: 'Com comboios que não param',
  },
  passing: {
    title: 'O que passa aqui',
    near: 'Entre estações. A mais próxima: {station}',
    estimated:
      'As horas com ~ são estimadas. Podem passar outros comboios a qualquer momento: afaste-se da via.',
    stops: 'Para aqui',
    noStop: 'Não para',
    noTrack: 'Nenhum comboio deste horário passa aqui',
    noTrackHint: 'Toque numa via no mapa.',
  },
};
