import { memoize } from '../common/memoize';
import type { Timetable } from '../format/timetable';

const tripsByRoute = memoize((timetable: Timetable) => {
  const byText = new Map<number, number>();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    byText.set(timetable.columns.tripRouteId[trip] ?? 0, trip);
  }
  return new Map(
    Array.from(byText, ([text, trip]) => [timetable.text(text), trip])
  );
});

/** Any one trip with this route_id. */
export const tripOfRoute = (
  { planned }: Timetable,
  routeId: string | undefined
): number | undefined =>
  routeId ? tripsByRoute(planned).get(routeId.trim()) : undefined;

/** Whether no train has this route_id. A timetable without the ids cannot tell. */
export const isOtherRoute = (
  timetable: Timetable,
  routeId: string | undefined
): boolean =>
  Boolean(routeId) &&
  tripOfRoute(timetable, routeId) === undefined &&
  !tripsByRoute(timetable.planned).has('');
