import { MINUTE, TOPIC_LINK_WINDOW } from '@vrelo/core';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { LINK_WINDOW, linkArticles } from './linkArticles';
import { Linker } from './Linker';
import { REGRESSIONS, VOCABULARY } from './model';
import { RecentNews } from './RecentNews';
import { afterRun, areLinked, aRow, eventsOf, OTHER_NEWS, topicsOf } from './test/rows';

const BRIDGE = 'Otvoren novi most preko Bosne u Zenici';
const CRASH = 'Sudar kamiona i autobusa, povrijeđen vozač';
const STRIKE = {
  announced: [
    'Rudari Gračanice najavili štrajk glađu u jami Dimnjače',
    'Ismet Zukić iz sindikata rudnika Gračanica kaže da 140 rudara čeka neisplaćene plate.',
  ],
  begun: [
    'Počeo štrajk glađu: Rudari Gračanice jutros odbili izaći na površinu',
    'Zbog neisplaćenih plata u jami Dimnjače ostalo je 140 rudara, potvrdio je sindikalac Ismet Zukić.',
  ],
  talks: [
    'Ministar stigao na pregovore o štrajku glađu rudara Gračanice',
    'Ismet Zukić poručuje ministru energije da 140 rudara ostaje u jami Dimnjače zbog neisplaćenih plata.',
  ],
  ended: [
    'Vlada uplatila novac, okončan štrajk glađu rudara Gračanice',
    'Poslije dogovora s ministrom o platama, 140 rudara napustilo je jamu Dimnjače, rekao je Ismet Zukić.',
  ],
};

const strike = (stage, hour, fields) =>
  aRow(STRIKE[stage][0], { summary: STRIKE[stage][1], minute: hour * 60 + 1, ...fields });

const choices = (fields) => ({ topicIds: new Set(), dismissed: [], ...fields });

test('the shipped model was trained on these measures, in this order', () => {
  const [news, judge] = [new RecentNews(VOCABULARY), vi.fn(() => 0)];
  const linker = new Linker(news, judge);
  for (const row of [strike('begun', 0), strike('talks', 1)]) linker.link(news.reportOf(row));
  for (const { weights } of Object.values(REGRESSIONS)) {
    expect(Object.keys(weights)).toEqual(Object.keys(judge.mock.lastCall[1]));
  }
});

describe('an event', () => {
  test('is named after its first article, and takes repeats of any source, hours apart', () => {
    const una = { sourceId: 'una' };
    const rows = [strike('begun', 0, una), strike('begun', 1, una), strike('begun', 7)];
    const lone = aRow(BRIDGE);
    expect(eventsOf(...rows, lone)).toEqual([rows[0].id, rows[0].id, rows[0].id, lone.id]);
  });

  test('takes a report that arrives late', () => {
    const [stored, late] = [aRow(BRIDGE, { minute: 90 }), aRow(BRIDGE)];
    const { eventIds, topicIds, newTopicIds } = linkArticles([stored], [late]);
    expect(eventIds).toEqual(new Map([[late.id, stored.id]]));
    expect(newTopicIds).toEqual([topicIds.get(stored.id)]);
  });

  test('takes no report from beyond the window', () => {
    const far = LINK_WINDOW / MINUTE + 1;
    const stored = [aRow(BRIDGE, { minute: -far }), aRow(BRIDGE, { minute: far })];
    const fresh = aRow(BRIDGE);
    expect(linkArticles(stored, [fresh]).eventIds.get(fresh.id)).toBe(fresh.id);
  });

  test('is found among thousands of look-alikes of the same minute', () => {
    const crowd = Array.from({ length: 2000 }, (_, n) => aRow(`Otvoren novi most broj ${n}`));
    const [first, last, ...others] = eventsOf(
      aRow(BRIDGE, { minute: -1 }),
      aRow(BRIDGE, { minute: 1 }),
      ...crowd,
    );
    expect(last).toBe(first);
    expect(uniq(others)).toHaveLength(crowd.length);
  });
});

describe('a topic', () => {
  test('starts only with two sources within two hours', () => {
    expect(areLinked(aRow(BRIDGE), aRow(BRIDGE, { minute: 120 }))).toBe(true);
    expect(areLinked(aRow(BRIDGE), aRow(BRIDGE, { minute: 121 }))).toBe(false);
    const una = { sourceId: 'una' };
    expect(areLinked(aRow(BRIDGE, una), aRow(BRIDGE, una))).toBe(false);
  });

  test('starts at any hour of the day of a report that has only a date', () => {
    const dated = (publishedAt) => aRow(BRIDGE, { publishedAt: Date.parse(publishedAt) });
    expect(areLinked(dated('2027-01-07T00:00+01:00'), dated('2027-01-07T15:30+01:00'))).toBe(true);
    expect(areLinked(dated('2027-01-07T00:00+01:00'), dated('2027-01-08T00:30+01:00'))).toBe(false);
  });

  test('that is stored takes a report without a new one being made', () => {
    const stored = aRow(BRIDGE, { topicId: 'most' });
    const fresh = aRow(BRIDGE, { minute: 330 });
    expect(linkArticles([stored], [fresh])).toEqual({
      eventIds: new Map([[fresh.id, stored.id]]),
      topicIds: new Map([[stored.id, 'most']]),
      newTopicIds: [],
      merges: new Map(),
      suggestedLinks: [],
    });
  });

  test('takes the earlier and later events of its matter, for days', () => {
    const rows = [
      strike('announced', -30),
      strike('begun', 0),
      strike('begun', 1),
      strike('talks', 45),
      strike('ended', 95),
    ];
    expect(uniq(eventsOf(...rows))).toHaveLength(4);
    expect(uniq(topicsOf(...rows))).toEqual([expect.any(String)]);
  });

  test('takes a rising toll as a new event', () => {
    const toll = (count, minute) =>
      aRow(`Lavina na Prenju zatrpala planinare iz Konjica, poginulo ${count} osoba`, { minute });
    const rows = [toll(5, 0), toll(5, 20), toll(8, 200)];
    expect(eventsOf(...rows)).toEqual([rows[0].id, rows[0].id, rows[2].id]);
    expect(uniq(topicsOf(...rows))).toEqual([expect.any(String)]);
  });

  test('is not everything that one politician does', () => {
    const earlier = 'budžetu školama porezima turizmu penzijama bolnicama šumama izborima'
      .split(' ')
      .map((subject, n) => aRow(`Premijer Zukanović o ${subject}`, { minute: -300 * (n + 1) }));
    const topics = topicsOf(
      ...earlier,
      ...[
        'Premijer Zukanović otvorio sajam meda i ljekovitog bilja',
        'Premijer Zukanović odbio zahtjev sindikata policije za veće plate',
        'Premijer Zukanović najavio gradnju brze ceste do granice',
      ].flatMap((title, n) => [0, 10].map((minute) => aRow(title, { minute: n * 90 + minute }))),
    ).slice(earlier.length);
    expect(uniq(topics)).toEqual([topics[1], topics[3], topics[5]]);
  });

  test.each([0, 15, 30])(
    'is not bridged to another place by a vague title at minute %i',
    (minute) => {
      const [tuzla, mostar] = topicsOf(
        aRow(`Tuzla: ${CRASH}`, { minute: 10 }),
        aRow(`Mostar: ${CRASH}`, { minute: 20 }),
        aRow(CRASH, { minute }),
      );
      expect(tuzla).not.toBe(mostar);
    },
  );

  test.each([
    ['two days', 'u petak', 'u subotu', {}],
    ["two places in one source's articles", 'kod Tuzle', 'kod Mostara', { sourceId: 'una' }],
  ])('with a vague first title does not take %s', (_, one, other, fields) => {
    const [vague, first, second] = topicsOf(
      aRow(CRASH),
      aRow(`${CRASH} ${one}`, { minute: 10, ...fields }),
      aRow(`${CRASH} ${other}`, { minute: 20, ...fields }),
    );
    expect([vague, first, second]).toEqual([expect.any(String), vague, null]);
  });
});

describe('two topics of one matter', () => {
  const begun = { eventId: 'begun', topicId: 'large' };
  const stored = [0, 1, 2].map((hour) => strike('begun', hour, begun));
  stored.push(strike('announced', -20, { eventId: 'announced', topicId: 'large' }));
  stored.push(strike('talks', 4, { eventId: 'talks', topicId: 'small' }));
  const link = (fields) =>
    linkArticles([...OTHER_NEWS, ...stored], [strike('talks', 5)], choices(fields));

  test('merge into the larger', () => {
    expect(link()).toMatchObject({
      topicIds: new Map([['talks', 'large']]),
      merges: new Map([['small', 'large']]),
      newTopicIds: [],
      suggestedLinks: [],
    });
  });

  test.each(['small', 'large'])('are only suggested when an editor made the %s one', (id) => {
    const { merges, suggestedLinks } = link({ topicIds: new Set([id]) });
    expect(merges.size).toBe(0);
    expect(suggestedLinks).toMatchObject([{ kind: 'merge', id: 'small', topicId: 'large' }]);
  });

  test('stay apart, and are not suggested, once an editor has dismissed it', () => {
    const { merges, suggestedLinks } = link({ dismissed: [{ id: 'large', topicId: 'small' }] });
    expect([merges.size, suggestedLinks]).toEqual([0, []]);
  });

  test('keep the id that another dismissal names', () => {
    const { merges } = link({ dismissed: [{ id: 'small', topicId: 'third' }] });
    expect(merges).toEqual(new Map([['large', 'small']]));
  });
});

describe('an event that an editor kept out of a topic', () => {
  const topic = [0, 1].map((hour) =>
    strike('begun', hour, { eventId: 'begun', topicId: 'strike' }),
  );

  test('takes more reports, and joins or starts no topic', () => {
    const kept = strike('talks', 4, { isKeptApart: true });
    const rows = afterRun(
      [...OTHER_NEWS, ...topic, kept],
      [strike('talks', 5), strike('ended', 30)],
    );
    expect(rows.slice(-3)).toMatchObject([
      { topicId: null },
      { topicId: null, eventId: kept.id },
      { topicId: 'strike' },
    ]);
  });

  test('by dismissing a suggestion stays out, also once it has a topic of its own', () => {
    const loose = strike('talks', 26);
    const dismissed = choices({ dismissed: [{ id: loose.id, topicId: 'strike' }] });
    const rows = [27, 28].reduce(
      (stored, hour) => afterRun(stored, [strike('talks', hour)], dismissed),
      [...OTHER_NEWS, ...topic, loose],
    );
    expect(uniq(rows.slice(-5).map(({ topicId }) => topicId))).toEqual([
      'strike',
      expect.any(String),
    ]);
  });
});

describe('for any articles', () => {
  const texts = [
    ...[BRIDGE, `${BRIDGE} (FOTO)`, CRASH, `Tuzla: ${CRASH}`, '(VIDEO)'].map((title) => [title]),
    ...Object.values(STRIKE),
  ];
  // Bursts across a week, with words left out, so that many decisions are close ones.
  const row = fc
    .record({
      text: fc.constantFrom(...texts),
      day: fc.nat(6),
      minute: fc.nat(400),
      words: fc.nat(16),
      sourceId: fc.constantFrom('una', 'drina', 'vrbas', 'sana'),
    })
    .map(({ text: [title, summary = ''], day, minute, words, sourceId }) =>
      aRow(title, {
        summary: summary.split(' ').slice(words).join(' '),
        minute: day * 24 * 60 + minute,
        sourceId,
      }),
    );
  const batches = fc.array(row, { maxLength: 40, size: 'max' });
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 50 });

  /** Each row's event, and the first row of its topic. */
  const groupingOf = (rows) =>
    sortBy(rows, ['id']).map(({ eventId, topicId }, _, sorted) => [
      eventId,
      topicId && sorted.find((it) => it.topicId === topicId).id,
    ]);

  test('the order of the input makes no difference', () => {
    check(batches, batches, (earlier, later) => {
      const stored = afterRun([], earlier);
      const reversed = linkArticles(stored.toReversed(), later.toReversed());
      expect(reversed).toEqual(linkArticles(stored, later));
    });
  });

  test('five-minute runs that read only the window agree with one run', () => {
    check(batches, (rows) => {
      const runs = groupBy(rows, ({ publishedAt }) => Math.floor(publishedAt / (5 * MINUTE)));
      const stored = Object.values(runs).reduce((all, fresh) => {
        const start = Math.min(...fresh.map(({ publishedAt }) => publishedAt)) - LINK_WINDOW;
        const recent = all.filter(({ publishedAt }) => publishedAt >= start);
        expect(linkArticles(recent, fresh)).toEqual(linkArticles(all, fresh));
        return afterRun(all, fresh);
      }, []);
      expect(groupingOf(stored)).toEqual(groupingOf(afterRun([], rows)));
    });
  });

  test('every topic has two sources within two hours', () => {
    check(batches, (rows) => {
      const linked = afterRun([], rows).filter(({ topicId }) => topicId);
      for (const members of Object.values(groupBy(linked, ({ topicId }) => topicId))) {
        const areClose = (a, b) =>
          a.sourceId !== b.sourceId && Math.abs(a.publishedAt - b.publishedAt) <= TOPIC_LINK_WINDOW;
        expect(members.some((a) => members.some((b) => areClose(a, b)))).toBe(true);
      }
    });
  });

  test('a later run, also of late arrivals, splits no topic and no event', () => {
    check(batches, batches, (earlier, later) => {
      const stored = afterRun([], earlier);
      const { eventIds, topicIds, merges } = linkArticles(stored, later);
      expect([...eventIds.keys()].sort()).toEqual(later.map(({ id }) => id).sort());
      for (const { eventId, topicId } of stored.filter((it) => it.topicId)) {
        expect([undefined, merges.get(topicId) ?? topicId]).toContain(topicIds.get(eventId));
      }
      for (const target of merges.values()) {
        expect(merges.has(target)).toBe(false);
        expect(stored.map(({ topicId }) => topicId)).toContain(target);
      }
    });
  });
});
