import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Escolher a hora mostrada',
  pick: 'O mapa mostra {day}, {time}. Escolher data e hora',
  pickerHint: 'Fuso horário: {zone}. Horário: {first} – {last}.',
  dayEarlier: 'Mostrar o mapa um dia antes',
  dayLater: 'Mostrar o mapa um dia depois',
  slider: 'Hora do dia',
  play: 'Reproduzir',
  pause: 'Pausar',
  speed: 'Velocidade {speed}×. Mudar para {other}×',
  scheduled: 'Previstos à hora mostrada',
  noTrains: 'Não há comboios previstos a esta hora',
  badLink: 'Não é possível ler a hora da ligação; o mapa mostra a hora atual.',
};
