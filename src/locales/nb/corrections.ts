import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Stasjoner i Arizona vises i Arizona-tid, som ikke har sommertid.',
  arizonaHour:
    'Vintertider i Arizona som er oppført en time for sent, settes en time tidligere.',
  serviceDay:
    'Kveldstog vestfra som er oppført en dag for tidlig, flyttes til dagen de går.',
  gulfZone:
    'Stasjonene fra Bay St. Louis til Mobile vises i Central Time, ikke Eastern Time.',
  gulfHour:
    'Tider på Golfkysten som står én time for tidlig, flyttes én time senere.',
  clockChange:
    'Når klokken stilles, venter tog underveis én time om høsten og går én time senere om våren.',
  stopPosition: 'Stopp som ligger langt fra linjen sin, flyttes til den.',
};
