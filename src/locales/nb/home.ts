import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: { one: '{count} tog underveis', other: '{count} tog underveis' },
    none: 'Ingen tog er underveis nå',
    open: 'Åpne kartet',
    scheduled: 'Ifølge rutetabellen. Åpne kartet',
    noneKnown: 'Ingen kjente tog underveis',
  },
  routes: {
    heading: 'Lagrede strekninger',
    empty: 'Lagre en strekning fra reisesøket',
    elsewhere: 'Åpner rutetabellen for {market}',
    gone: '{station} står ikke lenger i rutetabellen',
    noDepartures: 'Ingen reiser de neste {days} dagene',
    edit: 'Gi nytt navn til eller slett {route}',
    editTitle: 'Lagret strekning',
    name: 'Navn',
    delete: 'Slett',
    otherWays: 'Trykk for å se etter andre muligheter.',
  },
};
