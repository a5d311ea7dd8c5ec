import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(asset: Asset): Promise<Uint8Array> {
  const { localUri } = await asset.downloadAsync();
  return new File(localUri!).bytes();
}
