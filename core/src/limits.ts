import { DAY, HOUR } from './time';

export const PAGE_SIZE = 20;
export const TITLE_MAX_LENGTH = 300;
export const SUMMARY_MAX_LENGTH = 500;
export const URL_MAX_LENGTH = 2000;

export const TOP_STORY_COUNT = 10;
export const TOP_STORY_WINDOW = DAY;
export const BREAKING_WINDOW = 6 * HOUR;

export const TOPIC_LINK_WINDOW = 2 * HOUR;
export const TOPIC_ARCHIVE_AGE = 7 * DAY;
export const ARTICLE_RETENTION = 90 * DAY;
