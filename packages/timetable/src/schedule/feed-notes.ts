/** What a zip from `serve` or `mirror` says about itself, beyond GTFS. */
export interface FeedNotes {
  /** Ids of the market's feeds that could not be had at all. */
  readonly missingFeeds?: readonly string[];
  /** Ids of those that failed, and are present as their last good copy. */
  readonly outdatedFeeds?: readonly string[];
  /** How many of the first days have only runs kept from an older timetable. */
  readonly earlierDays?: number;
  /** The name of the file of surveyed rail lines that the track was laid on. */
  readonly surveyedLines?: string;
}

export const NOTES_FILE = 'feed_notes.json';
export const NOTES_VERSION = 1;

/** The members to add to a zip: none if there is nothing to say. */
export function noteFiles({
  missingFeeds = [],
  outdatedFeeds = [],
  earlierDays = 0,
  surveyedLines,
}: FeedNotes): Record<string, Uint8Array> {
  if (
    missingFeeds.length + outdatedFeeds.length + earlierDays === 0 &&
    !surveyedLines
  )
    return {};
  const version = NOTES_VERSION;
  const notes = {
    version,
    missingFeeds,
    outdatedFeeds,
    earlierDays,
    surveyedLines,
  };
  return { [NOTES_FILE]: new TextEncoder().encode(JSON.stringify(notes)) };
}
