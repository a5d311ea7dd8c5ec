import type { Pacer } from '@/core/pacer';

import type { Correction } from '../schedule';
import { remember } from './collections';
import type { Course, DraftTrip } from './draft';
import { eachPaced } from './paced';

export const noting = (course: Course, correction: Correction): Course => ({
  ...course,
  corrections: [...course.corrections, correction],
});

/** Corrects each course once, so that trips that shared one still do. */
export function correctCourses(
  trips: readonly DraftTrip[],
  pacer: Pacer,
  correct: (course: Course) => Course
): Promise<void> {
  const corrected = new Map<Course, Course>();
  return eachPaced(trips, pacer, (trip) => {
    trip.course = remember(corrected, trip.course, correct);
  });
}
