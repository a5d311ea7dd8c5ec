import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone: 'Stationer i Arizona visas i Arizonatid, som saknar sommartid.',
  arizonaHour:
    'Tider i Arizona som på vintern anges en timme för sent tidigareläggs en timme.',
  serviceDay:
    'Kvällståg västerifrån som anges en dag för tidigt flyttas till dagen då de avgår.',
  gulfZone:
    'Stationerna från Bay St. Louis till Mobile visas i Central Time, inte Eastern Time.',
  gulfHour:
    'Tider vid Gulfkusten som anges en timme för tidigt flyttas en timme senare.',
  clockChange:
    'När klockan ställs om väntar tåg på väg en timme på hösten och går en timme senare på våren.',
  stopPosition: 'Hållplatser som ligger långt från sin linje flyttas till den.',
};
