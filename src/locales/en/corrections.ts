export const corrections = {
  arizonaZone:
    'Stations in Arizona are shown in Arizona time, which has no daylight saving.',
  arizonaHour:
    'Winter times in Arizona that are listed an hour late are moved back an hour.',
  serviceDay:
    'Evening trains from the west that are listed a day early are moved to the day they leave.',
  gulfZone:
    'Stations from Bay St. Louis to Mobile are shown in Central time, not Eastern.',
  gulfHour:
    'Gulf Coast times that are listed an hour early are moved an hour later.',
  clockChange:
    'When the clocks change, trains under way wait an hour in autumn and run an hour late in spring.',
  stopPosition: 'Stops that are placed far from their line are moved to it.',
} as const;
