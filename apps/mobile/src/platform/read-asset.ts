import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns the bytes of a file that is bundled with the app. */
export async function readAsset(assetModule: number): Promise<Uint8Array> {
  // The shared Asset remembers its copy in the cache directory, even after the system has emptied it.
  const { localUri } = await new Asset(Asset.fromModule(assetModule)).downloadAsync();
  return new File(localUri!).bytes();
}
