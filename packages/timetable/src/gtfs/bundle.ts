/** Looks into a zip that may hold several of a market's feeds, and notes. */
import * as z from 'zod';

import {
  type FeedNotes,
  NOTES_FILE,
  NOTES_VERSION,
} from '../schedule/feed-notes';
import { listZip } from './files/zip-directory';
import { openMember } from './files/zip-member';
import type { ImportContext } from './import-context';
import type { ByteSource, FeedFile } from './import-request';

const notesSchema = z.object({
  version: z.literal(NOTES_VERSION),
  missingFeeds: z.array(z.string()),
  outdatedFeeds: z.array(z.string()),
  earlierDays: z.number().int().nonnegative(),
  surveyedLines: z.string().optional(),
});

/** One publisher's zip: a file, or a member of one. */
export interface SourceZip {
  readonly id: string;
  readonly file: FeedFile;
  readonly open: () => Promise<ByteSource>;
}

export interface Bundle {
  readonly zips: readonly SourceZip[];
  readonly notes: FeedNotes;
}

/** A file whose inner zips are not named after `sourceIds` is itself the zip. */
export async function openBundle(
  file: FeedFile,
  sourceIds: readonly string[],
  reading: ImportContext
): Promise<Bundle> {
  // A file that is no zip is refused when it is read as a feed.
  const members = await listZip(file.bytes).catch(() => []);
  const inner = members
    .filter(({ path }) => path.endsWith('.zip'))
    .map((member) => ({
      id: member.path.slice(0, -'.zip'.length),
      file,
      open: () => openMember(member, reading),
    }));
  const zips =
    inner.length > 0 && inner.every(({ id }) => sourceIds.includes(id))
      ? inner
      : [{ id: file.id, file, open: async () => file.bytes }];

  const noted = members.find(({ path }) => path === NOTES_FILE);
  if (!noted) return { zips, notes: {} };
  const { read, size } = await openMember(noted, reading);
  const text = new TextDecoder().decode(await read(0, size));
  return { zips, notes: notesSchema.safeParse(JSON.parse(text)).data ?? {} };
}
