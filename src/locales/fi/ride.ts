import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Lähtö asemalta {station} {time}',
    alighting: 'Tulo asemalle {station} {time}',
  },
  planned: {
    boarding: 'Lähtö asemalta {station} {time}',
    alighting: 'Tulo asemalle {station} {time}',
  },
  gone: {
    boarding: 'Tämä juna ei enää lähde asemalta {station}.',
    alighting: 'Tämä juna ei enää saavu asemalle {station}.',
  },
  myStop: 'Oma asema',
  choose: 'Valitse oma asema',
  change: 'Vaihda oma asema',
  clear: 'Poista omat asemat',
  end: { boarding: 'Nousen kyytiin', alighting: 'Jään pois' },
  chooseHint: 'Jos olet vastassa, valitse, missä matkustaja jää pois.',
  daysHours: '{days} pv {hours} h',
  calendar: 'Lisää kalenteriin',
  spokenDays: { one: '{count} päivä', other: '{count} päivää' },
};
