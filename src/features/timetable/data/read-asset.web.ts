import { HttpError } from '@train-timetable-map/feeds';
import type { Asset } from 'expo-asset';

export async function readAsset({ uri, name }: Asset): Promise<Uint8Array> {
  try {
    const response = await fetch(uri);
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
  } catch {
    // Reported below, like an error status.
  }
  throw new HttpError('unreachable', `The file ${name} could not be loaded`);
}
