import * as z from 'zod';

/** The `at` of a link that takes the map back to the clock. */
export const LINK_TIME_NOW = 'now';

/** A link's `at`, in epoch seconds or as an ISO instant. Null if it is neither. */
export function readLinkTime(text = ''): number | null {
  if (/^\d{1,10}$/.test(text)) return Number(text);
  // A query reads the "+" of an offset as a space.
  const iso = text.replace(' ', '+');
  // A time without an offset would be a guess.
  const isInstant = [z.TimePrecision.Minute, z.TimePrecision.Any].some(
    (precision) =>
      z.iso.datetime({ offset: true, precision }).safeParse(iso).success
  );
  const at = Math.floor(Date.parse(iso) / 1000);
  return isInstant && at >= 0 ? at : null;
}
