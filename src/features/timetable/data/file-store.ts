import { Directory, File, Paths } from 'expo-file-system';

import { createLocalLock, type FileStore } from '../domain/supply/file-store';

/** Among the documents, because the system may empty its cache folder. */
export function createFileStore(): FileStore {
  const folder = new Directory(Paths.document, 'timetables');
  return {
    withLock: createLocalLock(),
    list: async () =>
      folder.exists ? folder.list().map(({ name }) => name) : [],
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      folder.create({ idempotent: true });
      const file = new File(folder, name);
      file.write(bytes);
      // Android makes one call to write and ignores how much of it fitted.
      if (file.size !== bytes.length) throw new Error('The disk is full');
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
