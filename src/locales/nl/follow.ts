import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Volgen',
  unfollow: 'Ontvolgen',
  unfollowTrain: '{train} ontvolgen',
  bell: 'Stuur meldingen over deze trein',
  heading: 'Gevolgde treinen',
  departure: 'Vertrek {date}, {time}',
  notRunning: 'Niet meer in de dienstregeling',
  reminderAt: 'Herinnering op {date} om {time}, lokale tijd in {origin}.',
  tooLate: 'Het is te laat voor een herinnering voor vertrek.',
  switchedOff: 'Meldingen staan uit in Instellingen.',
  denied: 'Meldingen zijn niet toegestaan voor deze app.',
  deniedInBrowser:
    'Meldingen zijn geblokkeerd. Sta ze toe in je browserinstellingen voor deze site.',
  openSettings: 'Open instellingen',
  failed: 'Meldingen voor je gevolgde treinen konden niet worden ingesteld.',
  reminder: 'Gepland vertrek om {time} uit {origin} naar {destination}.',
  delayed: {
    one: '{count} minuut vertraging. Verwacht in {station} om {time}.',
    other: '{count} minuten vertraging. Verwacht in {station} om {time}.',
  },
  cancelled: 'De trein van {time} uit {origin} rijdt niet.',
  unfollowed: 'Je volgt {train} niet meer',
  allow: 'Toestaan',
  mayComeLate:
    'Sta ‘Wekkers en herinneringen’ toe, anders kan een herinnering pas na vertrek komen.',
  otherStops: 'Je volgt deze trein voor andere haltes.',
  useTheseStops: 'Deze gebruiken',
  newPlatform: 'Nu spoor {platform} in {station}.',
  arrivalCancelled:
    'De trein die om {time} in {station} zou aankomen, rijdt niet.',
};
