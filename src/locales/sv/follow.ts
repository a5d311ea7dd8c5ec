import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Följ',
  unfollow: 'Sluta följa',
  unfollowTrain: 'Sluta följa {train}',
  bell: 'Meddela mig om det här tåget',
  heading: 'Tåg du följer',
  departure: 'Avgång {date}, {time}',
  notRunning: 'Finns inte längre i tidtabellen',
  reminderAt: 'Påminnelse {date} kl. {time}, lokal tid i {origin}.',
  tooLate: 'Det är för sent för en påminnelse före avgång.',
  switchedOff: 'Aviseringar är avstängda i Inställningar.',
  denied: 'Aviseringar är inte tillåtna för appen.',
  deniedInBrowser:
    'Aviseringar är blockerade. Tillåt dem i webbläsarens inställningar för webbplatsen.',
  openSettings: 'Öppna inställningar',
  failed: 'Aviseringar för tågen du följer kunde inte ställas in.',
  reminder: 'Planerad avgång från {origin} kl. {time} mot {destination}.',
  delayed: {
    one: '{count} minut försenat. Beräknas vara i {station} kl. {time}.',
    other: '{count} minuter försenat. Beräknas vara i {station} kl. {time}.',
  },
  cancelled: 'Tåget kl. {time} från {origin} är inställt.',
  unfollowed: 'Du följer inte längre {train}',
  allow: 'Tillåt',
  mayComeLate:
    'Tillåt ”Alarm och påminnelser”, annars kan en påminnelse komma efter att tåget har gått.',
  otherStops: 'Du följer det här tåget för andra stopp.',
  useTheseStops: 'Använd dessa',
  newPlatform: 'Nu spår {platform} i {station}.',
  arrivalCancelled: 'Tåget med ankomst till {station} kl. {time} är inställt.',
};
