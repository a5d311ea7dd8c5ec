/** Seconds as a GTFS time, such as "26:05:00". */
export const formatGtfsTime = (time: number): string =>
  [time / 3600, (time / 60) % 60, time % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
