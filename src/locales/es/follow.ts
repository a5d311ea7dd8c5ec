import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Seguir',
  unfollow: 'No seguir',
  unfollowTrain: 'Dejar de seguir {train}',
  bell: 'Recibir avisos de este tren',
  heading: 'Trenes que sigues',
  departure: 'Salida {date}, {time}',
  notRunning: 'Ya no está en el horario',
  reminderAt: 'Recordatorio: {date}, {time}, hora local de {origin}.',
  tooLate: 'Ya es tarde para un recordatorio antes de la salida.',
  switchedOff: 'Las notificaciones están desactivadas en Ajustes.',
  denied: 'Esta app no tiene permiso para enviar notificaciones.',
  deniedInBrowser:
    'Las notificaciones están bloqueadas. Permítelas para este sitio en los ajustes del navegador.',
  openSettings: 'Abrir ajustes',
  failed:
    'No se han podido programar las notificaciones de los trenes que sigues.',
  reminder: 'Salida programada de {origin} con destino {destination}: {time}.',
  delayed: {
    one: 'Circula con {count} minuto de retraso. Hora prevista en {station}: {time}.',
    other:
      'Circula con {count} minutos de retraso. Hora prevista en {station}: {time}.',
  },
  cancelled: 'El tren con salida de {origin} ({time}) está cancelado.',
  unfollowed: 'Ya no sigues {train}',
  allow: 'Permitir',
  mayComeLate:
    'Permite «Alarmas y recordatorios» o el aviso podría llegar cuando el tren ya haya salido.',
  otherStops: 'Sigues este tren para otras paradas.',
  useTheseStops: 'Usar estas',
  newPlatform: 'Ahora vía {platform} en {station}.',
  arrivalCancelled:
    'El tren con llegada a {station} a las {time} está cancelado.',
};
