import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Avgang fra {station} {time}',
    alighting: 'Ankomst til {station} {time}',
  },
  planned: {
    boarding: 'Avgang fra {station} {time}',
    alighting: 'Ankomst til {station} {time}',
  },
  gone: {
    boarding: 'Dette toget går ikke lenger fra {station}.',
    alighting: 'Dette toget kommer ikke lenger til {station}.',
  },
  myStop: 'Mitt stopp',
  choose: 'Velg mitt stopp',
  change: 'Endre mitt stopp',
  clear: 'Fjern mine stopp',
  end: { boarding: 'Gå på', alighting: 'Gå av' },
  chooseHint: 'Skal du møte noen, velg hvor de går av.',
  daysHours: '{days} d {hours} t',
  calendar: 'Legg i kalenderen',
  spokenDays: { one: '{count} dag', other: '{count} dager' },
};
