import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Velg tidspunktet som vises',
  pick: 'Kartet viser {day}, {time}. Velg dato og klokkeslett',
  pickerHint: 'Tidssone: {zone}. Rutetabell: {first} – {last}.',
  dayEarlier: 'Vis kartet en dag tidligere',
  dayLater: 'Vis kartet en dag senere',
  slider: 'Klokkeslett',
  play: 'Spill av',
  pause: 'Sett på pause',
  speed: 'Hastighet {speed}×. Bytt til {other}×',
  scheduled: 'Planlagt på vist tidspunkt',
  noTrains: 'Ingen tog er planlagt på dette tidspunktet',
  badLink: 'Tiden i lenken kan ikke leses, så kartet viser nåtid.',
};
