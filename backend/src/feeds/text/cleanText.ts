import { SUMMARY_MAX_LENGTH, TITLE_MAX_LENGTH } from '@vrelo/core';
import { withoutBoilerplate } from './boilerplate';
import { readHtml } from './readHtml';
import { withoutRepeatedTitle } from './repeatedTitle';

const HAS_WORDS = /[\p{L}\p{N}]/u;

/** A title or a tag as one line of plain text. Empty when it has no words. */
export function cleanTitle(html: string): string {
  return asOneLine(readHtml(html).text, TITLE_MAX_LENGTH);
}

/** The summary in the text that `readHtml` gave. Empty when it adds nothing to the title. */
export function cleanSummary(text: string, title: string): string {
  const story = withoutBoilerplate(text, title);
  return asOneLine(withoutRepeatedTitle(story, title), SUMMARY_MAX_LENGTH);
}

function asOneLine(text: string, maxLength: number): string {
  return HAS_WORDS.test(text) ? cutAtWord(text.replaceAll('\n', ' ').trim(), maxLength) : '';
}

function cutAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpace = text.lastIndexOf(' ', maxLength - 1);
  const kept = text.slice(0, lastSpace > 0 ? lastSpace : maxLength - 1);
  // A cut within one endless word may split a surrogate pair.
  return `${kept.replace(/[\s.,;:…–—-]{1,9}$|\p{Cs}$/u, '')}…`;
}
