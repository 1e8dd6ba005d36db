export const NOW = Date.parse('2027-01-07T12:00:00Z');

let serial = 0;

export function anArticle(fields = {}) {
  const id = `a${String(++serial).padStart(6, '0')}`;
  return {
    id,
    url: `https://miljacka.example/vijesti/${id}`,
    sourceId: 'miljacka',
    title: `Vijest broj ${serial}`,
    summary: 'Kratak sažetak vijesti.',
    imageUrl: null,
    videoUrl: null,
    category: 'bih',
    topicId: null,
    isBreaking: false,
    isTop: false,
    importance: 15,
    sourceCount: 1,
    publishedAt: NOW,
    ingestedAt: NOW,
    ...fields,
  };
}

export function aSource({ id = 'miljacka', ...fields } = {}) {
  return {
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    logoUrl: `https://${id}.example/favicon.ico`,
    homeUrl: `https://${id}.example/`,
    enabled: true,
    ...fields,
  };
}
