import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Scegli l’ora mostrata',
  pick: 'La mappa mostra {day}, {time}. Scegli data e ora',
  pickerHint: 'Fuso orario: {zone}. Orario: {first} – {last}.',
  dayEarlier: 'Mostra la mappa un giorno prima',
  dayLater: 'Mostra la mappa un giorno dopo',
  slider: 'Ora del giorno',
  play: 'Riproduci',
  pause: 'Pausa',
  speed: 'Velocità {speed}×. Passa a {other}×',
  scheduled: 'Previsti all’ora mostrata',
  noTrains: 'Nessun treno previsto a quest’ora',
  badLink: 'L’ora del link non è leggibile; la mappa mostra l’ora attuale.',
};
