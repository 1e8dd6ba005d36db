import { expect, it } from 'vitest';
import { sitemapXml } from '../../../../dev/portals/feedXml';
import { answering, redirectTo, serveSite } from '../../http/test/servers';
import { item, NOW, rss } from '../test/feeds';
import { findFeeds } from './findFeeds';

const feedOf = (link) => rss(item({ link, rest: '<description>Otvoren je.</description>' }));
const sitemapOf = (url) =>
  sitemapXml({ title: 'Portal' }, [{ url, title: 'Naslov', publishedAt: NOW }]);

async function pathsFoundAt(pages, home = '/') {
  const { origin } = await serveSite(pages);
  return (await findFeeds(origin + home, NOW)).map(({ url }) => url.replace(origin, ''));
}

it('offers what works of the linked, the listed and the usual addresses, feeds first', async () => {
  const link = (href) => `<link rel="alternate" type="application/rss+xml" href="${href}">`;
  const found = await pathsFoundAt({
    '/': ['/izvor/sport', '/izvor/ugasen', '/izvor/prazan', '/comments/feed/'].map(link).join(''),
    '/izvor/sport': feedOf('/derbi'),
    '/izvor/prazan': rss(),
    '/comments/feed/': feedOf('/komentar'),
    '/robots.txt': 'Sitemap: /mape/sve.xml',
    '/mape/sve.xml': `<sitemapindex>${[...Array(20).keys(), 'news']
      .map((name) => `<sitemap>\n<loc>/mape/${name}.xml</loc></sitemap>`)
      .join('')}</sitemapindex>`,
    '/mape/0.xml': '<urlset><url><loc>/o-nama</loc></url></urlset>',
    '/mape/news.xml': sitemapOf('/most'),
    '/feed/': feedOf('/most'),
    '/rss': redirectTo('/feed/'),
    '/rss.xml': feedOf('/most'),
    '/atom.xml': '<html><body>Nema te stranice</body></html>',
  });
  expect(found).toEqual(['/izvor/sport', '/feed/', '/mape/news.xml']);
});

it('looks under a home page that is a folder, even if that page is refused', async () => {
  const pages = { '/bih': answering(403), '/bih/news-sitemap.xml': sitemapOf('/most') };
  expect(await pathsFoundAt(pages, '/bih')).toEqual(['/bih/news-sitemap.xml']);
});

it('guesses no address that robots.txt denies', async () => {
  const pages = { '/robots.txt': 'User-agent: *\nDisallow: /', '/rss': feedOf('/most') };
  expect(await pathsFoundAt(pages)).toEqual([]);
});
