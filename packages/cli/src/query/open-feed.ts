import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NOTES_FILE, TRACK_FILE } from '@train-timetable-map/timetable';

import {
  byteSourceOf,
  openByteSource,
  type OpenSource,
} from '../feeds/read-file';
import { writeStoredZip } from '../feeds/stored-zip';

const MAIN_TABLE = /^(agency|stops|routes|trips|stop_times)\.(txt|csv)/i;
const ANY_TABLE = /\.(txt|csv)$/i;
const MIRROR_FILES = [TRACK_FILE, NOTES_FILE];
const HIDDEN = /^(\.|__MACOSX$)/;

/** A zip without the zip64 extension holds little more. */
const MOST_GIGABYTES = 4;

interface Table {
  readonly name: string;
  readonly path: string;
  readonly size: number;
}

/** The tables in the folder or, as many zips unpack, in its only subfolder. */
async function findTables(folder: string): Promise<Table[]> {
  const tables: Table[] = [];
  const subfolders: string[] = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const { name } = entry;
    const path = join(folder, name);
    if (HIDDEN.test(name)) continue;
    if (entry.isDirectory()) subfolders.push(path);
    else if (ANY_TABLE.test(name) || MIRROR_FILES.includes(name)) {
      const stats = await stat(path);
      if (!stats.isFile()) throw new Error(`${path} is not a file.`);
      tables.push({ name, path, size: stats.size });
    }
  }
  if (tables.some(({ name }) => MAIN_TABLE.test(name))) return tables;
  return subfolders.length === 1 ? findTables(subfolders[0]!) : [];
}

/** The import reads zips, so the tables are copied into a temporary one. */
async function openFolder(folder: string): Promise<OpenSource> {
  const tables = await findTables(folder);
  if (tables.length === 0) {
    throw new Error(`${folder} holds no GTFS tables, such as stops.txt.`);
  }
  if (tables.reduce((sum, { size }) => sum + size, 0) > MOST_GIGABYTES * 1e9) {
    throw new Error(
      `${folder} is over ${MOST_GIGABYTES} GB. Give it as a zip.`
    );
  }
  const path = join(tmpdir(), `${randomUUID()}.zip`);
  const file = await open(path, 'ax+', 0o600);
  // Without a name it lasts until it is closed, however the process ends.
  await rm(path);
  await writeStoredZip(file, tables);
  return byteSourceOf(file);
}

const isFolder = async (path: string): Promise<boolean> =>
  (await stat(path)).isDirectory();

/** A feed given as a zip or as an unzipped folder. */
export async function openFeed(path: string): Promise<OpenSource> {
  return (await isFolder(path)) ? openFolder(path) : openByteSource(path);
}

/** The paths of the files that `openFeed` reads. */
export async function filesOfFeed(path: string): Promise<string[]> {
  if (!(await isFolder(path))) return [path];
  return (await findTables(path)).map((table) => table.path);
}
