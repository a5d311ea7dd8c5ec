import { closeSync, openSync } from 'node:fs';

import Database from 'libsql';

/** Kept in SQLite's `user_version`. */
const FORMAT_VERSION = 1;

export interface DeviceStore {
  /** A token belongs to the account that registered it last. */
  readonly register: (accountId: string, token: string) => void;
  readonly unregister: (token: string) => void;
  readonly close: () => void;
}

export function openDeviceStore(path: string): DeviceStore {
  // Creates the file for its owner's eyes only, since it holds tokens.
  closeSync(openSync(path, 'a', 0o600));
  const db = new Database(path, { timeout: 5000 });
  const { user_version: version } = db.prepare('PRAGMA user_version').get() as {
    user_version: number;
  };
  if (version > FORMAT_VERSION) {
    db.close();
    throw new Error(`${path} was written by a newer release.`);
  }
  db.exec(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS devices (
      token TEXT PRIMARY KEY,
      account_id TEXT NOT NULL
    ) STRICT;
    PRAGMA user_version = ${FORMAT_VERSION};
  `);
  const insert = db.prepare('INSERT OR REPLACE INTO devices VALUES (?, ?)');
  const remove = db.prepare('DELETE FROM devices WHERE token = ?');
  return {
    register: (accountId, token) => void insert.run(token, accountId),
    unregister: (token) => void remove.run(token),
    close: () => void db.close(),
  };
}
