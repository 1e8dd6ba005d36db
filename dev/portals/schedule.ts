import { DAY, HOUR, MINUTE, SECOND, type Category } from '@vrelo/core';
import { slugOf } from './alphabets';
import { fillBlanks, readSerials, runningOrder, type Story } from './stories';
import { cycle } from './dice';
import { inScriptOf, PORTALS, type PortalId } from './portals';

const VIDEO_PATH = '/media/panorama.mp4';

export interface SampleArticle {
  portal: PortalId;
  category: Category;
  section: string;
  title: string;
  summary: string;
  path: string;
  imagePath: string | null;
  videoPath: string | null;
  publishedAt: number;
  /** The same for all reports of one event. */
  event: string;
  /** The same for all events of one story. */
  story: number;
}

/**
 * Stories that take turns, one to a slot. Slots count from 1970, so an article's time and address
 * follow from the clock alone, and every run of the server agrees on them.
 */
interface Rota {
  stories: readonly Story[];
  slotLength: number;
}

const FEATURE_SPAN = 3 * DAY;
const VIDEO_SPAN = 6 * HOUR;
const BRIEF_SPAN = HOUR;
/** How long each portal takes to follow the one before it on a shared event. */
const FOLLOW_UP = 26 * MINUTE;

const featureStories = runningOrder('features');
const features: Rota = {
  stories: featureStories,
  slotLength: Math.ceil(FEATURE_SPAN / featureStories.length / SECOND) * SECOND,
};
const briefs: Rota = { stories: runningOrder('briefs'), slotLength: 2 * MINUTE };
const videos: Rota = { stories: runningOrder('videos'), slotLength: 2 * HOUR };
const serials: Rota = { stories: readSerials(), slotLength: DAY };
const ROTAS = [features, briefs, videos, serials];

/**
 * What the portals list at `now`, newest first. Briefs keep the news moving while the server runs;
 * those from before it started are left out, or they would crowd out the features.
 */
export function articlesAt(now: number, startedAt: number): SampleArticle[] {
  const briefsSince = Math.max(startedAt - briefs.slotLength, now - BRIEF_SPAN);
  return [
    ...articlesBetween(features, now - FEATURE_SPAN, now),
    ...articlesBetween(serials, now - FEATURE_SPAN - DAY, now).filter(
      ({ publishedAt }) => publishedAt > now - FEATURE_SPAN,
    ),
    ...articlesBetween(videos, now - VIDEO_SPAN, now),
    ...articlesBetween(briefs, briefsSince, now),
  ].sort((a, b) => b.publishedAt - a.publishedAt);
}

/** Finds an article however long ago it left the feeds, by the number that ends its address. */
export function articleAtPath(path: string): SampleArticle | undefined {
  const [, slot, rotaIndex] = /-(\d{1,9})(\d)\d$/.exec(path) ?? [];
  const rota = ROTAS[Number(rotaIndex)];
  return rota && articlesInSlot(rota, Number(slot)).find((article) => article.path === path);
}

function articlesBetween(rota: Rota, since: number, until: number): SampleArticle[] {
  const first = Math.floor(since / rota.slotLength) + 1;
  const length = Math.floor(until / rota.slotLength) - first + 1;
  return Array.from({ length }, (_, index) => articlesInSlot(rota, first + index))
    .flat()
    .filter((article) => article.publishedAt <= until);
}

function articlesInSlot(rota: Rota, slot: number): SampleArticle[] {
  const { category, events } = cycle(rota.stories, slot);
  const story = slot * 10 + ROTAS.indexOf(rota);
  const round = Math.floor(slot / rota.stories.length);
  // Neighbouring stories get different places, and each round moves every story to the next one.
  const turn = round + (slot % rota.stories.length) * 7;

  const reports = events.flatMap(({ afterHours, scene, reports }) =>
    reports.map((report, place) => ({
      ...report,
      scene,
      event: `${story}+${afterHours}`,
      delay: afterHours * HOUR + place * FOLLOW_UP,
    })),
  );

  return reports.map(({ scene, event, delay, ...report }, index) => {
    const { sections, sectionsIn } = PORTALS[report.portal];
    const title = fillBlanks(cycle(report.titles, round), turn);
    const folder = sectionsIn === 'url' ? `${slugOf(sections[category])}/` : '';
    const number = story * 10 + (index % 10);
    return {
      portal: report.portal,
      category,
      section: inScriptOf(report.portal, sections[category]),
      title: inScriptOf(report.portal, title),
      summary: inScriptOf(report.portal, fillBlanks(report.summary, turn)),
      path: `/${report.portal}/${folder}${slugOf(title)}-${number}`,
      imagePath: scene && `/media/${scene}/${number}.jpg`,
      videoPath: rota === videos ? VIDEO_PATH : null,
      publishedAt: slot * rota.slotLength + delay,
      event,
      story,
    };
  });
}
