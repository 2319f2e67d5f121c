import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Removes the copies that the picker, camera, recorder, share sheet and image views leave. */
export async function clearCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const entry of Paths.cache.list()) entry.delete();
}
