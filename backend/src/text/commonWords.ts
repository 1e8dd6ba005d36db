import commonWords from './commonWords.model.json' with { type: 'json' };

const COMMON_STEMS = new Set(commonWords.split(' '));

/** Whether the news writes this word in lower case, so that a capital alone makes it no name. */
export const isCommonWord = (stem: string): boolean => COMMON_STEMS.has(stem);
