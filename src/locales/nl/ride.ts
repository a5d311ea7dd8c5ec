import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Vertrek uit {station} {time}',
    alighting: 'Aankomst in {station} {time}',
  },
  planned: {
    boarding: 'Vertrek uit {station} {time}',
    alighting: 'Aankomst in {station} {time}',
  },
  gone: {
    boarding: 'Deze trein vertrekt niet meer uit {station}.',
    alighting: 'Deze trein komt niet meer aan in {station}.',
  },
  myStop: 'Mijn halte',
  choose: 'Mijn halte kiezen',
  change: 'Mijn halte wijzigen',
  clear: 'Mijn haltes wissen',
  end: { boarding: 'Instappen', alighting: 'Uitstappen' },
  chooseHint: 'Haal je iemand op, kies dan waar die uitstapt.',
  daysHours: '{days} d {hours} u',
  calendar: 'In agenda zetten',
  spokenDays: { one: '{count} dag', other: '{count} dagen' },
};
