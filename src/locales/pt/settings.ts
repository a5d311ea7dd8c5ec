import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'País',
  language: 'Idioma',
  deviceLanguage: 'Idioma do dispositivo',
  notifications: 'Notificações',
  notificationsDetail: 'Dos comboios que segue',
  account: 'Conta',
  about: 'Sobre',
  disclaimer:
    'A app Train Timetable Map não está associada a nenhum operador ferroviário. As horas provêm de horários publicados, por isso consulte o operador antes de viajar.',
  version: 'Versão {version}',
  sources: {
    title: 'Fontes de dados',
    all: 'Fontes de todos os países',
    licence: 'Licença: {licence}',
    noLicence: 'Sem licença aberta indicada',
    downloaded: 'Transferido em {date}',
    notDownloaded: 'Não transferido',
    sample: 'Um exemplo fictício substitui este horário.',
    attributions: 'Com dados de {names}',
    corrected: 'A app corrige estes erros do ficheiro publicado:',
    track: {
      surveyed:
        'Traçado segundo as linhas cartografadas de {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Onde o editor não indica o traçado, usam-se as linhas aproximadas da app. Natural Earth, domínio público.',
      published: 'Traçado segundo o editor.',
    },
  },
  markets: {
    US: 'Estados Unidos',
    PL: 'Polónia',
    BE: 'Bélgica',
    DE: 'Alemanha',
    NL: 'Países Baixos',
    FR: 'França',
    ES: 'Espanha',
    FI: 'Finlândia',
    CA: 'Canadá',
    GB: 'Grã-Bretanha',
    CH: 'Suíça',
    NO: 'Noruega',
    AT: 'Áustria',
    IT: 'Itália',
    HR: 'Croácia',
    IE: 'Irlanda',
    PT: 'Portugal',
    SE: 'Suécia',
    AU: 'Austrália',
  },
  privacy: {
    title: 'Privacidade',
    stored:
      'A app não faz rastreio e não guarda nem envia a sua localização. As definições, os percursos guardados e os comboios seguidos ficam neste dispositivo e nas suas cópias de segurança.',
    downloads:
      'Os servidores que fornecem horários e dados em tempo real veem o seu endereço IP e o país que carrega. As pesquisas são feitas neste dispositivo.',
    account:
      'Se iniciar sessão, o ID da sua conta e um token de notificações podem ser enviados para o servidor da app. Ao terminar a sessão, são apagados de lá.',
  },
  storage: {
    title: 'Armazenamento',
    size: '{megabytes} MB',
    remove: 'Remover',
    removeMarket: 'Remover o horário: {market}',
    frees:
      'Liberta {size}. Os percursos, as estações e os comboios seguidos mantêm-se, mas sem alertas de atraso.',
    returns: 'O horário é transferido de novo quando voltar a abrir este país.',
    inUse:
      'Este horário está em uso: não são mostrados comboios até ser transferido de novo, o mais tardar no próximo arranque.',
  },
};
