import { MINUTE } from '@vrelo/core';
import { NOW } from '../../../../core/test/builders';
import { articleTermsOf } from '../articleTerms';
import { linkArticles } from '../linkArticles';

let serial = 0;

/** An article from a source of its own, unless told otherwise. As a stored row it is a lone event. */
export function aRow(title, { summary = '', minute = 0, ...fields } = {}) {
  const id = `a${String(++serial).padStart(7, '0')}`;
  const terms = articleTermsOf(title, summary);
  const links = { eventId: id, topicId: null, isKeptApart: false };
  return { id, sourceId: id, publishedAt: NOW + minute * MINUTE, terms, ...links, ...fields };
}

/** The model judges a likeness against the other news. This lasts two days either side of now. */
export const OTHER_NEWS = Array.from({ length: 48 }, (_, n) =>
  aRow(`Obavještenje ${1000 + n}`, { minute: (n - 24) * 120 + 7 }),
);

/** All the rows as they would be stored after one run. */
export function afterRun(stored, fresh, choices) {
  const { eventIds, topicIds, merges } = linkArticles(stored, fresh, choices);
  return [...stored, ...fresh].map((row) => {
    const eventId = eventIds.get(row.id) ?? row.eventId;
    const topicId = topicIds.get(eventId) ?? merges.get(row.topicId) ?? row.topicId;
    return { ...row, eventId, topicId };
  });
}

const amidOtherNews = (rows) => afterRun(OTHER_NEWS, rows).slice(OTHER_NEWS.length);

export const eventsOf = (...rows) => amidOtherNews(rows).map(({ eventId }) => eventId);

export const topicsOf = (...rows) => amidOtherNews(rows).map(({ topicId }) => topicId);

/** Whether two articles come to share a topic. */
export function areLinked(a, b) {
  const [first, second] = topicsOf(a, b);
  return first !== null && first === second;
}
