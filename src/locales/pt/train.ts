import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Detalhes do comboio',
  journey: 'De {from} para {to}',
  showOnMap: 'Ver no mapa',
  view3d: 'Vista 3D',
  platform: 'Linha {platform}',
  time: {
    about: 'aprox. {time}',
    insteadOf: '{time} em vez de {planned}',
    onDay: '{time} de {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} de atraso',
    spokenEarly: '{duration} de adiantamento',
    onTime: 'A horas',
    cancelled: 'Suprimido',
    skipped: 'Sem paragem',
    beforeChange: 'Antes da mudança de hora',
    afterChange: 'Depois da mudança de hora',
    in: 'daqui a {duration}',
    now: 'agora',
  },
  progress: {
    scheduled: {
      before: 'Partida programada de {station}',
      at: 'Segundo o horário, em {station}',
      between: 'Segundo o horário, entre {from} e {to}',
      after: 'Segundo o horário, chegou a {station}',
    },
    live: {
      before: 'Partida prevista de {station}',
      at: 'Em {station}',
      between: 'Entre {from} e {to}',
      after: 'Chegou a {station}',
    },
    cancelled: 'Este comboio foi suprimido',
    arrives: 'Chegada {time}',
    leaves: 'Partida {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km percorridos',
    left: 'Faltam {distance} km',
    noLiveData: 'Sem dados em tempo real deste comboio',
  },
  stops: {
    heading: { one: '{count} paragem', other: '{count} paragens' },
    localTimes: 'Horas locais ({zones})',
    showEarlier: {
      one: 'Ver {count} paragem anterior',
      other: 'Ver {count} paragens anteriores',
    },
    first: 'Primeira paragem',
    next: 'Próxima paragem',
    current: 'Paragem atual',
    arrives: 'chegada {time}',
    departs: 'partida {time}',
    waits: 'Paragem de {duration}',
    setDownOnly: 'Só desembarque',
    pickUpOnly: 'Só embarque',
    estimated: 'Hora estimada',
    zoneForward: 'O relógio adianta {duration} para {zone}',
    zoneBack: 'O relógio atrasa {duration} para {zone}',
    onRequest: 'Paragem a pedido',
  },
  days: {
    previous: 'Viagem anterior, {date}',
    next: 'Viagem seguinte, {date}',
    daily: 'Circula todos os dias',
    mostDays: 'Circula quase todos os dias',
    weekly: 'Circula {days}',
    mostWeeks: 'Costuma circular {days}',
    range: '{first}–{last}',
    irregular: 'Só circula em certas datas',
  },
  related: {
    coupled: '{train} para {station}',
    coupledNote: 'Circulam acoplados de {from} a {to}',
    onward: 'Continua como {train}',
    onwardNote: 'Fique a bordo em {from} para seguir até {to}',
    inward: 'Chega como {train}',
    inwardNote: 'De {from} para {to}',
  },
  corrected: {
    arizonaZone:
      'As paragens no Arizona são mostradas na hora do Arizona; o ficheiro do operador atribui-lhes outro fuso.',
    arizonaHour:
      'As horas no Arizona foram corrigidas: o ficheiro do operador indica-as uma hora mais tarde.',
    serviceDay:
      'A data foi corrigida: o ficheiro do operador indica este comboio um dia mais cedo.',
    gulfZone:
      'As paragens da costa do Golfo estão na hora central; o ficheiro do operador indica a hora do leste.',
    gulfHour:
      'As horas na costa do Golfo foram corrigidas: o ficheiro do operador indica-as uma hora mais cedo.',
    clockChange: 'As horas foram corrigidas para a noite da mudança de hora.',
    stopPosition:
      'A localização de uma paragem é estimada: o ficheiro do operador coloca-a longe da linha.',
  },
  miniMap: {
    label: 'Mapa do traçado de {from} a {to}',
    approximate: 'A tracejado onde o traçado é desconhecido',
  },
  unknown: {
    title: 'Comboio não encontrado',
    message:
      'O horário não inclui o comboio «{id}». Pode ter mudado de número ou já não circular.',
  },
  otherDay: {
    title: 'Não circula nesta data',
    message: 'O horário não inclui o {train} em {date}.',
    badDate: 'O link para {train} não tem uma data válida.',
    open: 'Abrir a viagem de {date}',
  },
  unknownMarket: {
    title: 'País não encontrado',
    message: 'Este link é para «{code}», para o qual a app não tem horário.',
  },
};
