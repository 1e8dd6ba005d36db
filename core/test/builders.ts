import { oldestFirst, type Article } from '../src/article';
import { topicSummaryOf } from '../src/topic';

export const NOW = Date.parse('2027-01-07T12:00:00Z');

let serial = 0;

export function anArticle(fields: Partial<Article> = {}): Article {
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
    eventId: fields.id ?? id,
    eventSourceIds: [fields.sourceId ?? 'miljacka'],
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

/** One report from each source, a minute apart and oldest first. The last is at `publishedAt`. */
export function anEvent(sourceIds: string[], { publishedAt = NOW, ...fields } = {}) {
  const reports = sourceIds.map((sourceId, index) =>
    anArticle({
      sourceId,
      eventSourceIds: [...new Set(sourceIds.slice(0, index + 1))],
      publishedAt: publishedAt - (sourceIds.length - 1 - index) * 60_000,
    }),
  );
  return reports.map((report) => ({ ...report, eventId: (reports[0] ?? report).id, ...fields }));
}

/** The topic that these articles make. */
export function aTopic(articles = [anArticle()], fields = {}) {
  const [first = anArticle()] = articles.toSorted(oldestFirst);
  return {
    id: first.topicId ?? 'tema',
    title: first.title,
    createdAt: first.publishedAt,
    status: 'active',
    mergedInto: null,
    ...topicSummaryOf(articles),
    ...fields,
  };
}

export function aSource({ id = 'miljacka', ...fields } = {}) {
  return {
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    city: null,
    logoUrl: `https://${id}.example/favicon.ico`,
    homeUrl: `https://${id}.example/`,
    enabled: true,
    ...fields,
  };
}
