import { createLocalLock, type FileStore } from '@train-timetable-map/feeds';
import { File } from 'expo-file-system';

import {
  createCacheFolder,
  openCacheFolder,
} from '@/core/storage/cache-folder';

export function createFileStore(): FileStore {
  const folder = openCacheFolder('timetables');
  return {
    withLock: createLocalLock(),
    list: async () =>
      folder.exists ? folder.list().map(({ name }) => name) : [],
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      createCacheFolder(folder);
      const file = new File(folder, name);
      file.write(bytes);
      // Android makes one call to write and ignores how much of it fitted.
      if (file.size !== bytes.length) throw new Error('The disk is full');
    },
    async sizeOf(name) {
      const file = new File(folder, name);
      return file.exists ? file.size : 0;
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
