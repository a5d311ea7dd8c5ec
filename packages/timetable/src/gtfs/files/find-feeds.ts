import { FeedError } from '../../common/feed-failure';
import { compareText } from '../../common/paced';
import type { ImportContext } from '../import-context';
import type { ByteSource } from '../import-request';
import { FeedTables } from './feed-tables';
import { listZip, type ZipMember } from './zip-directory';
import { openMember } from './zip-member';

const REQUIRED_TABLES = [
  'agency.txt',
  'stops.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
];

/** Without one of these a feed would read, but with the wrong days or runs. */
const TIMING_WORKBOOK =
  /^(calendar|calendar_dates|frequencies)\.(xlsx?|ods|numbers)$/;

/** A market's bundle may hold a publisher's zip, which may hold zips itself. */
const DEEPEST_ZIP = 2;

const fileOf = ({ path }: ZipMember): string =>
  path.slice(path.lastIndexOf('/') + 1).toLowerCase();
/** "stops.txt" also for stops.csv, stops.tsv and stops.txt.csv. */
const tableOf = (member: ZipMember): string =>
  fileOf(member).replace(/(\.(txt|csv|tsv)){1,2}$/, '.txt');
const folderOf = ({ path }: ZipMember): string =>
  path.slice(0, path.lastIndexOf('/') + 1);

const missing = (table: string): FeedError =>
  new FeedError('missingTable', `the feed has no ${table}`);

function refuseWorkbooks(byFile: ReadonlyMap<string, ZipMember>): void {
  for (const file of byFile.keys()) {
    const table = TIMING_WORKBOOK.exec(file)?.[1];
    if (table && !byFile.has(`${table}.txt`)) {
      throw missing(`${table}.txt, only ${file}; save it as CSV`);
    }
  }
}

/** The tables in the outermost folder that holds any required one. */
function tablesIn(
  members: ZipMember[],
  reading: ImportContext
): FeedTables | null {
  const [folder] = members
    .filter((member) => REQUIRED_TABLES.includes(tableOf(member)))
    .map(folderOf)
    .sort((a, b) => a.length - b.length || compareText(a, b));
  if (folder === undefined) return null;
  const byFile = new Map<string, ZipMember>();
  for (const member of members.filter((one) => folderOf(one) === folder)) {
    const table = tableOf(member);
    if (table === fileOf(member) || !byFile.has(table))
      byFile.set(table, member);
  }
  refuseWorkbooks(byFile);
  const absent = REQUIRED_TABLES.find((table) => !byFile.has(table));
  if (absent) throw missing(absent);
  if (!byFile.has('calendar.txt') && !byFile.has('calendar_dates.txt')) {
    throw missing('calendar.txt or calendar_dates.txt');
  }
  return new FeedTables(byFile, reading);
}

interface FeedSearch {
  readonly reading: ImportContext;
  /** Inner zips that hold no trains, and are not opened. */
  readonly ignoredZips?: RegExp;
  /** `zipPath` names the inner zips that lead to the feed, outermost first. */
  readonly visit: (tables: FeedTables, zipPath: string[]) => Promise<void>;
}

/** Visits each GTFS feed in a zip, one at a time so that one is in memory. */
export async function visitFeeds(
  zip: ByteSource,
  search: FeedSearch,
  zipPath: string[] = []
): Promise<void> {
  const members = (await listZip(zip)).filter(
    ({ path }) => !/(^|\/)(__MACOSX\/|\._)/.test(path)
  );
  const tables = tablesIn(members, search.reading);
  if (tables) return search.visit(tables, zipPath);
  const inner = members
    .filter((member) => fileOf(member).endsWith('.zip'))
    .filter(({ path }) => !search.ignoredZips?.test(path))
    .sort((a, b) => compareText(a.path, b.path));
  if (inner.length === 0 || zipPath.length === DEEPEST_ZIP) {
    throw missing(REQUIRED_TABLES.join(', '));
  }
  for (const member of inner) {
    const name = member.path.slice(0, -'.zip'.length);
    const source = await openMember(member, search.reading);
    await visitFeeds(source, search, [...zipPath, name]);
  }
}
