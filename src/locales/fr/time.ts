import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Choisir l’heure affichée',
  pick: 'La carte affiche {day}, {time}. Choisir la date et l’heure',
  pickerHint: 'Fuseau horaire : {zone}. Horaires : {first} – {last}.',
  dayEarlier: 'Afficher la carte un jour plus tôt',
  dayLater: 'Afficher la carte un jour plus tard',
  slider: 'Heure de la journée',
  play: 'Lecture',
  pause: 'Mettre en pause',
  speed: 'Vitesse {speed}×. Passer à {other}×',
  scheduled: 'Prévus à l’heure affichée',
  noTrains: 'Aucun train n’est prévu à cette heure',
  badLink: 'L’heure du lien est illisible ; la carte affiche l’heure actuelle.',
};
