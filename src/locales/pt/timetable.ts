import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'A transferir o horário',
    reading: 'A ler o horário',
    track: 'A colocar os comboios na via',
    packing: 'A guardar para utilização offline',
  },
  step: 'Passo {step} de {steps}',
  large: {
    title: 'Transferir este horário?',
    message:
      'A transferência tem pelo menos {megabytes} MB. Pode haver custos de dados móveis.',
    update: 'Há um horário mais recente (pelo menos {megabytes} MB)',
    updating: 'A atualizar o horário',
    accept: 'Transferir',
  },
  missing: 'Ligue-se à Internet para carregar horários',
  notices: {
    sample: 'Horário de exemplo',
    offline: 'Offline – horário de {date}',
    notUpdated: 'Falha ao atualizar – horário de {date}',
    ended: 'Este horário terminou em {date}',
    notStarted: 'Este horário começa em {date}',
    calculated: 'Posições calculadas pelo horário',
    live: 'Dados em tempo real atualizados',
    liveAge: 'Dados em tempo real de há {age}',
    liveUnavailable: 'Tempo real indisponível',
    missingFeeds: 'Faltam comboios: não foi possível carregar {feeds}',
    outdatedFeeds:
      'Não foi possível atualizar {feeds} – é mostrado o último horário',
  },
  failures: {
    unreachable: 'Não foi possível contactar o servidor do horário.',
    timedOut: 'O servidor do horário demorou demasiado a responder.',
    refused: 'O servidor do horário recusou a transferência.',
    cutOff: 'A transferência do horário foi interrompida.',
    cancelled: 'A transferência foi cancelada.',
    storage:
      'Não foi possível guardar o horário. Liberte espaço neste dispositivo.',
    notZip: 'O servidor enviou algo que não é um horário.',
    damaged: 'O horário transferido está danificado.',
    missingTable: 'O horário transferido está incompleto.',
    badTable: 'Não foi possível ler o horário transferido.',
    noTrains: 'O horário transferido não tem comboios.',
    tooLarge: 'O horário é demasiado grande para esta app.',
  },
  failed: {
    cancelled: 'Ainda sem horário',
    storage: 'Espaço insuficiente',
    download: 'A transferência falhou',
    content: 'Este horário não pode ser usado',
  },
  alerts: {
    spoken: 'Aviso de serviço: {text}',
    showAll: 'Ver todos os avisos ({total})',
    openPage: 'Mais informações do operador',
  },
  addedTrainGone:
    'Este comboio especial só consta dos dados em tempo real, que agora não o incluem. Pode já ter chegado, ou não haver ligação à rede.',
  removed: {
    title: 'Horário removido',
    message: 'Transfira-o de novo para ver os comboios.',
    failed: 'Não foi possível remover o horário.',
  },
};
