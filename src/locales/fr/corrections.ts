import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Les gares d’Arizona sont à l’heure de l’Arizona, qui n’a pas d’heure d’été.',
  arizonaHour:
    'En Arizona, les horaires d’hiver indiqués une heure trop tard sont ramenés une heure plus tôt.',
  serviceDay:
    'Les trains du soir venant de l’ouest indiqués un jour trop tôt sont replacés au jour de leur départ.',
  gulfZone:
    'Les gares de Bay St. Louis à Mobile sont à l’heure du Centre, et non de l’Est.',
  gulfHour:
    'Les horaires de la côte du Golfe indiqués une heure trop tôt sont décalés d’une heure.',
  clockChange:
    'Au changement d’heure, les trains en route attendent une heure en automne et passent une heure plus tard au printemps.',
  stopPosition: 'Les arrêts placés loin de leur ligne y sont ramenés.',
};
