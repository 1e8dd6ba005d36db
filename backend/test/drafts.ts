import { hash } from 'node:crypto';
import { NOW } from '../../core/test/builders';
import { loadCatalogue } from '../src/sources/storedSources';

const SYLLABLES = [...'bcdfghjklmnprstvz'].flatMap((first) => [...'aeiou'].map((it) => first + it));

/** Nonsense that is the same for the same seed, and resembles no other seed's. */
export function wordsFor(seed, count) {
  const wordAt = (_, index) =>
    [...hash('md5', `${seed} ${index}`, 'buffer').subarray(0, 4)]
      .map((byte) => SYLLABLES[byte % SYLLABLES.length])
      .join('');
  return Array.from({ length: count }, wordAt).join(' ');
}

let serial = 0;

/** Drafts that share a `story` share their text, so that they link into a topic. */
export function aDraft({ story = `single ${serial}`, ...fields } = {}) {
  const id = hash('md5', String(++serial)).slice(0, 20);
  return {
    id,
    aliases: [],
    url: `https://miljacka.example/vijesti/${id}`,
    sourceId: 'miljacka',
    title: wordsFor(story, 8),
    summary: wordsFor(`about ${story}`, 25),
    imageUrl: null,
    videoUrl: null,
    category: 'bih',
    publishedAt: NOW,
    ...fields,
  };
}

export const SOURCE_IDS = ['miljacka', 'neretva', 'una', 'vrbas', 'drina'];

export function addSources(ids = SOURCE_IDS) {
  const entryFor = (id) => ({
    id,
    name: id,
    homeUrl: `https://${id}.example/`,
    feeds: [{ url: `https://${id}.example/feed`, section: null }],
    sectionMap: {},
  });
  return loadCatalogue(ids.map(entryFor), NOW);
}
