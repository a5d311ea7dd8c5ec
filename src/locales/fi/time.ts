import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Valitse näytettävä aika',
  pick: 'Kartan aika: {day}, {time}. Valitse päivä ja aika',
  pickerHint: 'Aikavyöhyke: {zone}. Aikataulu: {first} – {last}.',
  dayEarlier: 'Näytä kartta päivää aiemmin',
  dayLater: 'Näytä kartta päivää myöhemmin',
  slider: 'Kellonaika',
  play: 'Toista',
  pause: 'Keskeytä',
  speed: 'Nopeus {speed}×. Vaihda: {other}×',
  scheduled: 'Aikataulun mukaan näytettynä aikana',
  noTrains: 'Tähän aikaan ei ole junia aikataulussa',
  badLink: 'Linkin aikaa ei voi lukea, joten kartta näyttää nykyhetken.',
};
