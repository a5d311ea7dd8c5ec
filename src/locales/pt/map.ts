import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Mapa dos comboios em circulação. Também constam da lista do painel.',
  trains: {
    title: 'Comboios',
    count: { one: '{count} comboio', other: '{count} comboios' },
    running: 'Em circulação',
    scheduled: 'Em circulação segundo o horário',
    day: 'Partida de {weekday}',
    inView: {
      running: 'À vista, de {total} em circulação',
      scheduled: 'À vista, de {total} segundo o horário',
    },
    showOutside: 'Listar os comboios fora da vista',
    hideOutside: 'Ocultar os comboios fora da vista',
  },
  empty: {
    current: {
      title: 'Não há comboios em circulação',
      message:
        'Aproxime o mapa e toque numa estação para ver a próxima partida.',
    },
    notStarted: {
      title: 'O horário ainda não começou',
      message: 'Os comboios aparecem aqui a partir do primeiro dia.',
    },
    ended: {
      title: 'O horário terminou',
      message:
        'Os comboios podem continuar a circular: consulte o operador até ser carregado um novo horário.',
    },
  },
  choice: {
    title: 'Qual?',
    gone: 'Estes comboios já não estão em circulação',
  },
  nearby: {
    title: 'Estações mais próximas',
    away: 'A {distance} km',
    searching: 'A obter a sua localização',
    failed: 'Não foi possível obter a sua localização',
    failedHint: 'Verifique se a localização está ativada neste dispositivo.',
    far: 'Este horário não tem estações por perto',
    switch: 'Mudar de país: {market}',
  },
  controls: {
    resume: 'Manter o comboio à vista',
    whole: 'Ver todos os comboios',
    myLocation: 'A minha localização',
  },
  credits: {
    title: 'Créditos',
    message:
      'As posições são calculadas a partir das horas e não são leituras de GPS. O tracejado indica uma via de traçado desconhecido.',
    timetable: 'Horário',
    map: 'Mapa',
  },
  failed: {
    title: 'Não é possível mostrar o mapa',
    message: 'A lista de comboios e os painéis continuam a funcionar.',
  },
  location: {
    use: 'Usar a minha localização',
    askable: 'Encontre as estações mais próximas',
    granted: 'Ativada. A sua localização não sai deste dispositivo.',
    blocked: 'Desativada. Permita a localização nas definições.',
    blockedInBrowser:
      'Desativada. Permita a localização nas definições do site no navegador.',
  },
  legend: {
    label: 'Filtrar por tipo de comboio ou linha',
    all: 'Todos os tipos e linhas',
    none: 'Nenhum comboio deste tipo a esta hora',
  },
  spot: { hint: 'No centro do mapa, ou toque numa via' },
};
