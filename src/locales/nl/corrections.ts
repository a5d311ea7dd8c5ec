import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Stations in Arizona staan in de tijd van Arizona, die geen zomertijd kent.',
  arizonaHour:
    'Tijden in Arizona die in de winter een uur te laat staan, worden een uur vervroegd.',
  serviceDay:
    'Avondtreinen uit het westen die een dag te vroeg staan, worden naar hun vertrekdag verplaatst.',
  gulfZone:
    'Stations van Bay St. Louis tot Mobile staan in Central Time, niet in Eastern Time.',
  gulfHour:
    'Tijden aan de Golfkust die een uur te vroeg staan, worden een uur later gezet.',
  clockChange:
    'Als de klok wordt verzet, wachten rijdende treinen in de herfst een uur en rijden ze in de lente een uur later.',
  stopPosition:
    'Haltes die ver van hun lijn liggen, worden naar de lijn verplaatst.',
};
