import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

export function createPhotoStore(): PhotoStore {
  const directory = new Directory(Paths.document, 'photos');
  const findFile = (path: string): File | null => {
    const file = new File(directory, path);
    return file.exists ? file : null;
  };
  return {
    async writePhoto(path, bytes) {
      directory.create({ idempotent: true });
      new File(directory, path).write(bytes);
    },
    async readPhoto(path) {
      return findFile(path)?.bytes() ?? null;
    },
    async openPhoto(path) {
      const file = findFile(path);
      return file && { uri: file.uri, release() {} };
    },
    async listPhotoPaths() {
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async deletePhotos(paths) {
      for (const path of paths) findFile(path)?.delete();
    },
  };
}
