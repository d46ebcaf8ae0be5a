import { Directory, Paths } from 'expo-file-system';

/** The cache also holds the system's files and bundled fonts, which must stay. */
const USER_FILE_NAME = /\.(jpe?g|png|heic|heif|webp|gif|pdf|csv|zip)$/i;

function deleteUserFiles(directory: Directory): void {
  for (const entry of directory.list()) {
    if (entry instanceof Directory) deleteUserFiles(entry);
    else if (USER_FILE_NAME.test(entry.name)) entry.delete();
  }
}

/** Deletes the last export, and any photo, PDF or backup that an interrupted operation left in the cache. */
export function deleteTemporaryFiles(): void {
  deleteUserFiles(Paths.cache);
}
