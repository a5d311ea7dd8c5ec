export const MEGABYTE = 1_000_000;

/** The most of a GTFS-Realtime message that is read. */
export const MAX_LIVE_BYTES = 64 * MEGABYTE;
