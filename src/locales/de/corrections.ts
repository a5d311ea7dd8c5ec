import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone: 'Bahnhöfe in Arizona stehen in Arizona-Zeit, ohne Sommerzeit.',
  arizonaHour:
    'Winterzeiten in Arizona, die eine Stunde zu spät stehen, werden vorverlegt.',
  serviceDay:
    'Abendzüge aus dem Westen, die einen Tag zu früh stehen, kommen auf ihren Abfahrtstag.',
  gulfZone:
    'Bahnhöfe von Bay St. Louis bis Mobile stehen in Central Time statt Eastern Time.',
  gulfHour:
    'Zeiten an der Golfküste, die eine Stunde zu früh stehen, rücken eine Stunde nach hinten.',
  clockChange:
    'Bei der Zeitumstellung warten fahrende Züge im Herbst eine Stunde und sind im Frühjahr eine Stunde später.',
  stopPosition:
    'Halte, die weit abseits ihrer Strecke liegen, werden an die Strecke gerückt.',
};
