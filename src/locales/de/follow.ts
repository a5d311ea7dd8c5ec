import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Folgen',
  unfollow: 'Entfolgen',
  unfollowTrain: '{train} nicht mehr folgen',
  bell: 'Über diesen Zug benachrichtigen',
  heading: 'Verfolgte Züge',
  departure: 'Abfahrt {date}, {time}',
  notRunning: 'Nicht mehr im Fahrplan',
  reminderAt: 'Erinnerung am {date} um {time}, Ortszeit {origin}.',
  tooLate: 'Die Zeit für eine Erinnerung vor der Abfahrt ist vorbei.',
  switchedOff: 'Mitteilungen sind in den Optionen ausgeschaltet.',
  denied: 'Mitteilungen sind für diese App nicht erlaubt.',
  deniedInBrowser:
    'Mitteilungen sind blockiert. Erlaube sie in den Website-Einstellungen.',
  openSettings: 'Einstellungen',
  failed: 'Mitteilungen für deine Züge ließen sich nicht einrichten.',
  reminder: 'Planmäßig um {time} ab {origin} nach {destination}.',
  delayed: {
    one: '{count} Minute Verspätung. Erwartet in {station} um {time}.',
    other: '{count} Minuten Verspätung. Erwartet in {station} um {time}.',
  },
  cancelled: 'Der Zug um {time} ab {origin} fällt aus.',
  unfollowed: 'Du folgst {train} nicht mehr',
  allow: 'Erlauben',
  mayComeLate:
    'Erlaube „Wecker und Erinnerungen“, sonst kann eine Erinnerung erst nach der Abfahrt kommen.',
  otherStops: 'Du folgst diesem Zug für andere Halte.',
  useTheseStops: 'Diese nehmen',
  newPlatform: 'Jetzt Gleis {platform} in {station}.',
  arrivalCancelled: 'Der Zug mit Ankunft um {time} in {station} fällt aus.',
};
