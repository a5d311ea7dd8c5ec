import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Välj tiden som visas',
  pick: 'Kartan visar {day}, {time}. Välj datum och tid',
  pickerHint: 'Tidszon: {zone}. Tidtabell: {first} – {last}.',
  dayEarlier: 'Visa kartan en dag tidigare',
  dayLater: 'Visa kartan en dag senare',
  slider: 'Klockslag',
  play: 'Spela upp',
  pause: 'Pausa',
  speed: 'Hastighet {speed}×. Byt till {other}×',
  scheduled: 'Enligt tidtabell vid visad tid',
  noTrains: 'Inga tåg är planerade vid denna tid',
  badLink: 'Länkens tid går inte att läsa, så kartan visar aktuell tid.',
};
