import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Seguir',
  unfollow: 'Não seguir',
  unfollowTrain: 'Deixar de seguir {train}',
  bell: 'Receber avisos deste comboio',
  heading: 'Comboios que segue',
  departure: 'Partida {date}, {time}',
  notRunning: 'Já não consta do horário',
  reminderAt: 'Lembrete: {date}, às {time}, hora local de {origin}.',
  tooLate: 'Já é tarde para um lembrete antes da partida.',
  switchedOff: 'As notificações estão desativadas nas Definições.',
  denied: 'Esta app não tem permissão para enviar notificações.',
  deniedInBrowser:
    'As notificações estão bloqueadas. Permita-as para este site nas definições do navegador.',
  openSettings: 'Abrir definições',
  failed: 'Não foi possível agendar as notificações dos comboios que segue.',
  reminder:
    'Partida programada de {origin} às {time}, com destino a {destination}.',
  delayed: {
    one: 'Circula com {count} minuto de atraso. Previsto em {station} às {time}.',
    other:
      'Circula com {count} minutos de atraso. Previsto em {station} às {time}.',
  },
  cancelled: 'O comboio das {time} com partida de {origin} foi suprimido.',
  unfollowed: 'Deixou de seguir {train}',
  allow: 'Permitir',
  mayComeLate:
    'Permita «Alarmes e lembretes», ou um lembrete pode chegar depois de o comboio partir.',
  otherStops: 'Segue este comboio para outras paragens.',
  useTheseStops: 'Usar estas',
  newPlatform: 'Agora linha {platform} em {station}.',
  arrivalCancelled:
    'O comboio com chegada a {station} às {time} foi suprimido.',
};
