import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { clearDownloads, limitPictureCaches } from './caches';

jest.unmock('./caches');
jest.mock('expo-file-system', () => ({ Paths: { cache: { list: jest.fn() } } }));
jest.mock('expo-image', () => ({
  Image: { configureCache: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

it('limits both picture caches on iOS, the only system that has the call', () => {
  limitPictureCaches();
  const limits = { maxDiskSize: expect.any(Number), maxMemoryCost: expect.any(Number) };
  expect(Image.configureCache.mock.calls).toEqual(Platform.OS === 'ios' ? [[limits]] : []);
});

it("clears the web view's files and the pictures, past a folder that the system guards", async () => {
  const guarded = {
    delete() {
      throw new Error('Operation not permitted');
    },
  };
  const webView = { delete: jest.fn() };
  Paths.cache.list.mockReturnValue([guarded, webView]);

  await clearDownloads();

  for (const clear of [webView.delete, Image.clearDiskCache, Image.clearMemoryCache]) {
    expect(clear).toHaveBeenCalledTimes(1);
  }
});
