import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Las estaciones de Arizona se muestran en hora de Arizona, que no tiene horario de verano.',
  arizonaHour:
    'Las horas de invierno de Arizona que figuran una hora más tarde se pasan a una hora antes.',
  serviceDay:
    'Los trenes vespertinos procedentes del oeste que figuran un día antes se pasan al día en que salen.',
  gulfZone:
    'Las estaciones de Bay St. Louis a Mobile se muestran en hora central, no del este.',
  gulfHour:
    'Las horas de la costa del Golfo que figuran una hora antes se retrasan una hora.',
  clockChange:
    'Con el cambio de hora, los trenes en marcha esperan una hora en otoño y van una hora más tarde en primavera.',
  stopPosition: 'Las paradas situadas lejos de su línea se trasladan a ella.',
};
