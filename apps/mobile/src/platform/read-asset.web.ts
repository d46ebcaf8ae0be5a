import { Asset } from 'expo-asset';

/** Downloads a file that is bundled with the app. */
export async function readAsset(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned HTTP status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
