import { HOME_TIME_ZONE } from '@vrelo/core';
import { escapeUTF8 as escape } from 'entities';
import { inScriptOf, PORTAL_IDS, PORTALS, type PortalId } from './portals';
import type { SampleArticle } from './schedule';

const DISCLAIMER = 'Ovaj portal i sve njegove vijesti su izmišljeni.';

const timeFormat = new Intl.DateTimeFormat('bs', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: HOME_TIME_ZONE,
});

export function directoryPage(): string {
  const links = PORTAL_IDS.map(
    (id) => `<a class="teaser" href="/${id}"><img src="/${id}/logo.png" alt="">
      <span><b>${PORTALS[id].name}</b><small>${PORTALS[id].motto}</small></span></a>`,
  );
  return page('Portali', `<main><h1>Portali</h1>${links.join('')}</main>`);
}

export function portalHomePage(id: PortalId, articles: SampleArticle[]): string {
  const content = `<h1>${inScriptOf(id, 'Najnovije')}</h1>${articles.map(teaser).join('')}`;
  return portalPage(id, PORTALS[id].motto, content);
}

export function articlePage(article: SampleArticle, others: SampleArticle[]): string {
  const content = `<article>
      <p class="section">${escape(article.section)}</p>
      <h1>${escape(article.title)}</h1>
      <small>${timeFormat.format(article.publishedAt)}</small>
      ${leadMedia(article)}
      <p>${escape(article.summary)}</p>
    </article>
    <h2>${inScriptOf(article.portal, 'Pročitajte još')}</h2>${others.map(teaser).join('')}`;
  const sharing = `<meta property="og:description" content="${escape(article.summary)}">
    ${article.imagePath ? `<meta property="og:image" content="${article.imagePath}">` : ''}`;
  return portalPage(article.portal, article.title, content, sharing);
}

function leadMedia({ imagePath, videoPath }: SampleArticle): string {
  if (videoPath) return `<video src="${videoPath}" controls playsinline></video>`;
  return imagePath ? `<img src="${imagePath}" alt="">` : '';
}

function teaser({ path, imagePath, title, section, publishedAt }: SampleArticle): string {
  return `<a class="teaser" href="${path}">
    <span><b>${escape(title)}</b><small>${escape(section)} · ${timeFormat.format(publishedAt)}</small></span>
    ${imagePath ? `<img src="${imagePath}" alt="" loading="lazy">` : ''}</a>`;
}

function portalPage(id: PortalId, title: string, content: string, head = ''): string {
  const { name, motto, colour } = PORTALS[id];
  return page(
    `${title} | ${name}`,
    `<header><a href="/${id}">${name}</a><span>${motto}</span></header>
    <main>${content}</main>
    <footer>${inScriptOf(id, DISCLAIMER)}</footer>`,
    `<link rel="icon" href="/${id}/logo.png"><style>:root { --brand: ${colour} }</style>${head}`,
  );
}

function page(title: string, body: string, head = ''): string {
  return `<!doctype html><html lang="bs"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)}</title><link rel="stylesheet" href="/media/portal.css">${head}</head>
    <body>${body}</body></html>`;
}
