import { createHash } from 'node:crypto';
import { MINUTE } from '@vrelo/core';
import { storeDrafts } from '../../backend/src/news/storeDrafts';
import { loadCatalogue } from '../../backend/src/sources/storedSources';
import { currentStack, portalsOrigin } from '../../dev/stack/environment';

const SOURCES = { miljacka: 'Miljacka', neretva: 'Neretva', vrbas: 'Vrbas info', una: 'Una press' };

const homeUrl = (sourceId) => `${portalsOrigin(currentStack())}/${sourceId}/`;

export function addSources(names = SOURCES) {
  const entries = Object.entries(names).map(([id, name]) => ({
    id,
    name,
    homeUrl: homeUrl(id),
    feeds: [{ url: `${homeUrl(id)}feed`, section: null }],
    sectionMap: {},
  }));
  return loadCatalogue(entries, Date.now());
}

let serial = 0;

function aDraft({ sourceId = 'miljacka', ...fields }) {
  const url = `${homeUrl(sourceId)}clanak/${++serial}`;
  return {
    id: createHash('sha256').update(String(serial)).digest('hex').slice(0, 20),
    url,
    sourceId,
    title: `Vijest broj ${serial}`,
    summary: 'Kratak sažetak vijesti.',
    imageUrl: null,
    videoUrl: null,
    category: 'bih',
    publishedAt: Date.now(),
    ...fields,
  };
}

/** Stores articles through the real writer. Each needs only the fields that its test is about. */
export async function publish(articles) {
  await addSources();
  const drafts = articles.map(aDraft);
  await storeDrafts(drafts, Date.now());
  return drafts;
}

/** "Name 1" to "Name N", newest first and a minute apart. */
export function series(name, count, fields = {}) {
  const now = Date.now();
  return Array.from({ length: count }, (_, index) => ({
    title: `${name} ${index + 1}`,
    publishedAt: now - (index + 1) * MINUTE,
    ...fields,
  }));
}

export const sport = (count, fields) => series('Utakmica', count, { category: 'sport', ...fields });

export const idsOf = (articles) => articles.map(({ id }) => id);
export const titlesOf = (articles) => articles.map(({ title }) => title);
