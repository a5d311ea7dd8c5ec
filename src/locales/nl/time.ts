import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Getoonde tijd kiezen',
  pick: 'De kaart toont {day}, {time}. Datum en tijd kiezen',
  pickerHint: 'Tijdzone: {zone}. Dienstregeling: {first} – {last}.',
  dayEarlier: 'Kaart een dag eerder tonen',
  dayLater: 'Kaart een dag later tonen',
  slider: 'Tijdstip',
  play: 'Afspelen',
  pause: 'Pauzeren',
  speed: 'Snelheid {speed}×. Wijzigen in {other}×',
  scheduled: 'Gepland op de getoonde tijd',
  noTrains: 'Op dit tijdstip is niets gepland',
  badLink: 'De tijd in de link is onleesbaar; de kaart toont de huidige tijd.',
};
