import { cleanSummary, cleanTitle } from '../src/feeds/text/cleanText';
import { readHtml } from '../src/feeds/text/readHtml';

/** Cleans the text as ingestion does, so that a model learns from what it will be given. */
export function cleanHeadline(row: { title: string; summary?: string | null | undefined }) {
  const title = cleanTitle(row.title);
  return { title, summary: cleanSummary(readHtml(row.summary ?? '').text, title) };
}
