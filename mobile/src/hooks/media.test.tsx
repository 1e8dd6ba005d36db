import { renderHook } from '@testing-library/react-native';
import { DAY } from '@vrelo/core';
import { useNetwork } from '@/store/network';
import { setPreferences } from '@/store/preferences';
import { anArticle } from '../../../core/test/builders';
import { usePictureUrl } from './media';

const SECURE = 'https://miljacka.example/slika.jpg';
const PLAIN = 'http://miljacka.example/slika.jpg';
const copyAt = (width) => expect.stringMatching(`/picture/a1/${width}/\\w+\\.webp$`);

it.each([
  ["the portal's own picture", {}, SECURE],
  ['nothing without a picture', { imageUrl: null, dataSaver: true }, null],
  ['a sharp copy of an http picture', { imageUrl: PLAIN }, copyAt(264)],
  ['a small copy for data saver', { dataSaver: true }, copyAt(176)],
  ['the same small copy on Wi-Fi', { dataSaver: true, isMetered: false }, copyAt(176)],
  [
    "an expired article's original on Wi-Fi",
    { dataSaver: true, isMetered: false, days: 91 },
    SECURE,
  ],
  ['no original on cellular, even then', { dataSaver: true, days: 91 }, copyAt(176)],
])('gives %s', (_, { imageUrl = SECURE, dataSaver = false, isMetered = true, days = 0 }, url) => {
  setPreferences({ dataSaver });
  useNetwork.setState({ isMetered });
  const article = anArticle({ id: 'a1', imageUrl, publishedAt: Date.now() - days * DAY });
  expect(renderHook(() => usePictureUrl(article, 'thumbnail')).result.current).toEqual(url);
});
