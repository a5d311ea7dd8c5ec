import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Følg',
  unfollow: 'Slutt å følge',
  unfollowTrain: 'Slutt å følge {train}',
  bell: 'Varsle meg om dette toget',
  heading: 'Tog du følger',
  departure: 'Avgang {date}, {time}',
  notRunning: 'Ikke lenger i rutetabellen',
  reminderAt: 'Påminnelse {date} kl. {time}, lokal tid på {origin}.',
  tooLate: 'Det er for sent med en påminnelse før avgang.',
  switchedOff: 'Varsler er slått av i Innstillinger.',
  denied: 'Varsler er ikke tillatt for denne appen.',
  deniedInBrowser:
    'Varsler er blokkert. Tillat dem i nettleserens innstillinger for dette nettstedet.',
  openSettings: 'Åpne innstillinger',
  failed: 'Kunne ikke sette opp varsler for togene du følger.',
  reminder: 'Planlagt avgang fra {origin} kl. {time} til {destination}.',
  delayed: {
    one: '{count} minutt forsinket. Ventes til {station} kl. {time}.',
    other: '{count} minutter forsinket. Ventes til {station} kl. {time}.',
  },
  cancelled: 'Toget kl. {time} fra {origin} er innstilt.',
  unfollowed: 'Du følger ikke lenger {train}',
  allow: 'Tillat',
  mayComeLate:
    'Tillat «Alarmer og påminnelser», ellers kan en påminnelse komme etter at toget har gått.',
  otherStops: 'Du følger dette toget for andre stopp.',
  useTheseStops: 'Bruk disse',
  newPlatform: 'Nå spor {platform} på {station}.',
  arrivalCancelled: 'Toget med ankomst til {station} kl. {time} er innstilt.',
};
