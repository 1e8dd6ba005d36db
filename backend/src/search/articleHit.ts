import type { Article, Excerpt, ArticleHit } from '@vrelo/core';
import type { Query } from './Query';

/** In characters. The match must fall within a card's first line or two. */
const LEAD_IN = 30;
const EXCERPT_LENGTH = 110;

function excerptAround(summary: string, place: number): string {
  const start = place <= LEAD_IN ? 0 : summary.lastIndexOf(' ', place - LEAD_IN / 2) + 1;
  const cut = summary.indexOf(' ', Math.max(place, start + EXCERPT_LENGTH));
  const rest = cut === -1 ? summary.slice(start) : `${summary.slice(start, cut)}…`;
  return start === 0 ? rest : `…${rest}`;
}

function excerptOf({ title, summary }: Article, query: Query): Excerpt | null {
  const [first] = query.highlightsBeyond(title, summary);
  if (!first) return null;
  const text = excerptAround(summary, first.start);
  return { text, highlights: query.highlightsIn(text) };
}

export function articleHitOf(article: Article, query: Query): ArticleHit {
  const highlights = query.highlightsIn(article.title);
  return { article, highlights, excerpt: excerptOf(article, query) };
}
