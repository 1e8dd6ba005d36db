/** A headline without its decorations, to name a topic. */
export function topicTitleOf(headline: string): string {
  return headline.replace(/\s*\((?:foto|video)\)/gi, '').trim() || headline;
}
