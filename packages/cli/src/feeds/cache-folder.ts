import { homedir } from 'node:os';
import { join } from 'node:path';

export type Env = Readonly<Record<string, string | undefined>>;

/** Where the command line keeps what it can get or make again. */
export const cacheFolder = (env: Env = process.env): string =>
  join(env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'train-timetable-map');
