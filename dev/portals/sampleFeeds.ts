import { escapeUTF8 as escape } from 'entities';
import { atomXml, rssXml, sitemapXml, type FeedEntry } from './feedXml';
import { PORTALS, type PortalId } from './portals';
import type { SampleArticle } from './schedule';

interface MediaFile {
  url: string;
  type: 'image/jpeg' | 'video/mp4';
}

/** What a portal's publishing system adds to a plain entry. */
type Habit = (entry: FeedEntry, media: MediaFile[]) => Partial<FeedEntry>;

const inlineMedia = (media: MediaFile[]) =>
  media
    .map(({ url, type }) =>
      type === 'video/mp4' ? `<video src="${url}"></video>` : `<img src="${url}" alt="" />`,
    )
    .join('');

const mediaContent: Habit = (_, media) => ({
  extras: media.map(({ url, type }) => `<media:content url="${url}" type="${type}"/>`),
});

const enclosures: Habit = (_, media) => ({
  extras: media.map(({ url, type }) => `<enclosure url="${url}" type="${type}" length="0"/>`),
});

const enclosureLinks: Habit = (_, media) => ({
  extras: media.map(({ url, type }) => `<link rel="enclosure" href="${url}" type="${type}"/>`),
});

const mediaInDescription: Habit = ({ description }, media) => ({
  description: `${inlineMedia(media)}<br />${description}`,
});

/** Without a plugin, WordPress leaves an article's picture out of its feed. */
const wordPress: Habit = ({ title, url, description }, media) => ({
  description:
    inlineMedia(media.filter(({ type }) => type === 'video/mp4')) +
    `<p>${description}</p>\n<p>The post <a href="${url}">${escape(title)}</a>` +
    ` appeared first on <a href="/una">${PORTALS.una.name}</a>.</p>`,
});

const SYSTEMS: Record<PortalId, { format: typeof rssXml; habit?: Habit }> = {
  miljacka: { format: rssXml, habit: mediaContent },
  neretva: { format: atomXml, habit: enclosureLinks },
  vrbas: { format: rssXml, habit: enclosures },
  una: { format: rssXml, habit: wordPress },
  drina: { format: rssXml, habit: enclosures },
  spreca: { format: rssXml, habit: mediaInDescription },
  sana: { format: sitemapXml },
};

export const feedPathOf = (id: PortalId) =>
  SYSTEMS[id].format === sitemapXml ? '/news-sitemap.xml' : '/feed';

export function sampleFeedXml(id: PortalId, articles: SampleArticle[], origin: string): string {
  const { name, sectionsIn } = PORTALS[id];
  const { format, habit } = SYSTEMS[id];
  const homeUrl = `${origin}/${id}`;
  const entries = articles.map((article) => {
    const entry = {
      title: article.title,
      url: origin + article.path,
      publishedAt: article.publishedAt,
      description: escape(article.summary),
      tags: sectionsIn === 'tags' ? [article.section] : [],
    };
    return { ...entry, ...habit?.(entry, mediaOf(article, origin)) };
  });
  return format({ title: name, homeUrl, logoUrl: `${homeUrl}/logo.png` }, entries);
}

function mediaOf({ imagePath, videoPath }: SampleArticle, origin: string): MediaFile[] {
  const media: MediaFile[] = [];
  if (imagePath) media.push({ url: origin + imagePath, type: 'image/jpeg' });
  if (videoPath) media.push({ url: origin + videoPath, type: 'video/mp4' });
  return media;
}
