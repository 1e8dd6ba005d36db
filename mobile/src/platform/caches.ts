import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MEGABYTE = 2 ** 20;

/** Android's picture caches have limits of their own. iOS's have none. */
export function limitPictureCaches(): void {
  if (Platform.OS !== 'ios') return;
  Image.configureCache({ maxDiskSize: 100 * MEGABYTE, maxMemoryCost: 64 * MEGABYTE });
}

/** Deletes pictures and the portals' pages. A browser keeps its caches to itself. */
export async function clearDownloads(): Promise<void> {
  if (Platform.OS === 'web') return;
  // The web view's own `clearCache` needs an open page, and does nothing on iOS.
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps a few files of its own here.
    }
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
