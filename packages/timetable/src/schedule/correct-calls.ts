import { remember } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { DraftTrip, TripCalls } from './draft';
import type { Correction } from './schedule';

export const withCorrection = (
  calls: TripCalls,
  correction: Correction
): TripCalls => ({
  ...calls,
  corrections: [...calls.corrections, correction],
});

/** Corrects each list of calls once, so that trips that shared one still do. */
export function correctCalls(
  trips: readonly DraftTrip[],
  pacer: Pacer,
  correct: (calls: TripCalls) => TripCalls
): Promise<void> {
  const corrected = new Map<TripCalls, TripCalls>();
  return eachPaced(trips, pacer, (trip) => {
    trip.calls = remember(corrected, trip.calls, correct);
  });
}
