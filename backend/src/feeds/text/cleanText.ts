import { SUMMARY_MAX_LENGTH, TITLE_MAX_LENGTH } from '@vrelo/core';
import { withoutBoilerplate } from './boilerplate';
import { withoutByline, withoutShareLabels } from './clutter';
import { breaksOff, endAtWholeWord } from './cuts';
import { readHtml } from './readHtml';
import { withoutRepeatedTitle } from './repeatedTitle';

const HAS_WORDS = /[\p{L}\p{N}]/u;
const HALF_A_LETTER = /\uFFFD(?:\.{3}|…)?$/;

/** A title or a tag as one line of plain text. Empty when it has no words. */
export function cleanTitle(html: string): string {
  const title = within(TITLE_MAX_LENGTH, asOneLine(readHtml(html).text));
  return HALF_A_LETTER.test(title) ? endAtWholeWord(title) : title;
}

/** The summary in the text that `readHtml` gave. Empty when it adds nothing to the title. */
export function cleanSummary(text: string, title: string, isAtFeedLimit = false): string {
  const untitled = withoutRepeatedTitle(withoutBoilerplate(withoutShareLabels(text), title), title);
  const body = withoutByline(untitled);
  // The title can stand on either side of the byline.
  const summary = asOneLine(body === untitled ? body : withoutRepeatedTitle(body, title));
  if (summary.length > SUMMARY_MAX_LENGTH) return within(SUMMARY_MAX_LENGTH, summary);
  if (breaksOff(summary, isAtFeedLimit)) return endAtWholeWord(summary);
  return summary.endsWith(' …') ? `${summary.slice(0, -2)}…` : summary;
}

const asOneLine = (text: string) => (HAS_WORDS.test(text) ? text.replaceAll('\n', ' ').trim() : '');

const within = (maxLength: number, text: string) =>
  text.length <= maxLength ? text : endAtWholeWord(text.slice(0, maxLength));
