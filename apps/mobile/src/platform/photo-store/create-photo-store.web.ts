import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from './types';

export function createPhotoStore(): PhotoStore {
  const store = createStore('photos', 'photos');
  // Bytes, because Safari's private mode cannot store a Blob in IndexedDB.
  const readPhoto = async (path: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get(path, store)) ?? null;
  return {
    writePhoto: (path, bytes) => set(path, bytes, store),
    readPhoto,
    async openPhoto(path) {
      const bytes = await readPhoto(path);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    listPhotoPaths: () => keys<string>(store),
    deletePhotos: (paths) => delMany(paths, store),
  };
}
