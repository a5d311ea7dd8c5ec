import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Le stazioni in Arizona sono indicate con l’ora dell’Arizona, che non adotta l’ora legale.',
  arizonaHour:
    'Gli orari invernali in Arizona indicati un’ora più tardi vengono anticipati di un’ora.',
  serviceDay:
    'I treni serali da ovest indicati un giorno prima vengono spostati al giorno in cui partono.',
  gulfZone:
    'Le stazioni da Bay St. Louis a Mobile sono nel fuso centrale, non in quello orientale.',
  gulfHour:
    'Gli orari della costa del Golfo indicati un’ora prima sono posticipati di un’ora.',
  clockChange:
    'Al cambio dell’ora, i treni in viaggio attendono un’ora in autunno e passano un’ora dopo in primavera.',
  stopPosition:
    'Le fermate collocate lontano dalla loro linea vi sono riportate.',
};
