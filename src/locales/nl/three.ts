import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: '3D-weergave',
  unavailable: '3D niet beschikbaar',
  hint: 'Sleep om rond te kijken. Knijp of scrol om te zoomen.',
  model: 'Een model van {train} op het spoor',
  heading: {
    n: 'Richting noorden',
    ne: 'Richting noordoosten',
    e: 'Richting oosten',
    se: 'Richting zuidoosten',
    s: 'Richting zuiden',
    sw: 'Richting zuidwesten',
    w: 'Richting westen',
    nw: 'Richting noordwesten',
  },
};
