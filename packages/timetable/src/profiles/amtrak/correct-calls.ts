import { remember } from '../../common/collections';
import { eachPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import type { DraftTrip, TripCalls } from '../../schedule/draft';
import type { Correction } from '../../schedule/schedule';

export const noting = (
  course: TripCalls,
  correction: Correction
): TripCalls => ({
  ...course,
  corrections: [...course.corrections, correction],
});

/** Corrects each course once, so that trips that shared one still do. */
export function correctCalls(
  trips: readonly DraftTrip[],
  pacer: Pacer,
  correct: (course: TripCalls) => TripCalls
): Promise<void> {
  const corrected = new Map<TripCalls, TripCalls>();
  return eachPaced(trips, pacer, (trip) => {
    trip.course = remember(corrected, trip.course, correct);
  });
}
