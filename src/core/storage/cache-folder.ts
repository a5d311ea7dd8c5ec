import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';

/** iOS only, in modules/phone-system. Android's backup rules leave out all files. */
interface BackupExclusion {
  readonly exclude: (uri: string) => Promise<void>;
}

/**
 * A phone's folder for files that can be made again, and so stay out of
 * backups. It is among the documents, because the system may empty its cache.
 */
export function openCacheFolder(name: string): Directory {
  const folder = new Directory(Paths.document, name);
  if (folder.exists) excludeFromBackup(folder);
  return folder;
}

/** Call before writing to a folder from `openCacheFolder`. */
export function createCacheFolder(folder: Directory): void {
  if (folder.exists) return;
  folder.create();
  excludeFromBackup(folder);
}

function excludeFromBackup({ uri }: Directory): void {
  requireOptionalNativeModule<BackupExclusion>('BackupExclusion')
    ?.exclude(uri)
    // The files work all the same, and the next launch tries again.
    .catch(() => undefined);
}
