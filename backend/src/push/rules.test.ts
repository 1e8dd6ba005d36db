import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anArticle, NOW } from '../../../core/test/builders';
import { judgeEditorPush, judgeTopicPush, clockAt } from './rules';
import { aDevice } from './test/builders';

const anArrival = (fields = {}) => ({ sourceName: 'Una', arrivedAt: NOW, ...anArticle(fields) });
const aPush = (article) => ({ id: 'push', article, text: 'Tekst', wasUnconfirmed: () => false });

function apply(device, verdict) {
  if (verdict.claim) device.ledger = verdict.claim.ledger;
  return verdict;
}

function push(device, now, fields = {}) {
  const article = anArrival({ publishedAt: now, ...fields });
  const verdict = judgeEditorPush(device, aPush(article), clockAt(now));
  return apply(device, verdict).heldFor ?? 'sent';
}

function tell(device, now, articles, knownAs = ['budzet']) {
  const news = { topicId: knownAs[0], title: 'Budžet', knownAs, articles };
  return apply(device, judgeTopicPush(device, news, clockAt(now)));
}

const BREAKING = { isBreaking: true };
const aFollower = (fields = {}) => aDevice({ topicIds: ['budzet'], ...fields });
const arrivals = (count) => Array.from({ length: count }, () => anArrival({ title: 'Naslov' }));

function useUpAllowance(device, now) {
  for (let count = 0; count < 5; count++) expect(push(device, now, BREAKING)).toBe('sent');
}

describe.each([
  ['Europe/Sarajevo', '2027-01-07T23:00+01:00', '2027-01-08T07:00+01:00'],
  ['Europe/Sarajevo', '2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00'],
  ['Europe/Sarajevo', '2027-10-30T23:00+02:00', '2027-10-31T07:00+01:00'],
  ['America/Chicago', '2027-01-31T23:00-06:00', '2027-02-01T07:00-06:00'],
  ['Asia/Kathmandu', '2027-01-07T23:00+05:45', '2027-01-08T07:00+05:45'],
  ['Australia/Sydney', '2027-12-31T23:00+11:00', '2028-01-01T07:00+11:00'],
  ['Etc/Unknown', '2027-01-07T23:00+01:00', '2027-01-08T07:00+01:00'],
])('in %s on the night from %s', (timezone, from, until) => {
  const [night, morning] = [Date.parse(from), Date.parse(until)];
  const edges = [night - 1, night, morning - 1, morning];

  it('lets only a breaking article through from 23:00 to 07:00', () => {
    const outcomes = (fields) => edges.map((now) => push(aDevice({ timezone }), now, fields));
    expect(outcomes({})).toEqual(['sent', 'quietHours', 'quietHours', 'sent']);
    expect(outcomes(BREAKING)).toEqual(['sent', 'sent', 'sent', 'sent']);
  });

  it("holds a topic's push until 07:00, even for a breaking article", () => {
    const waits = edges.map(
      (now) => tell(aFollower({ timezone }), now, [anArrival(BREAKING)]).retryAt,
    );
    expect(waits).toEqual([undefined, morning, morning, undefined]);
  });

  it('allows a sixth push only from local midnight', () => {
    const device = aDevice({ timezone });
    useUpAllowance(device, night - 23 * HOUR);
    expect(push(device, night + HOUR - 1, BREAKING)).toBe('dailyCap');
    expect(push(device, night + HOUR, BREAKING)).toBe('sent');
  });
});

describe("an editor's push", () => {
  it.each([
    ['Asia/Dubai', '2027-01-08T00:00+01:00'],
    ['America/Chicago', '2027-01-08T00:00-06:00'],
  ])('gets no new allowance from a move to %s until %s', (timezone, renewal) => {
    const device = aDevice();
    useUpAllowance(device, NOW);
    device.timezone = timezone;
    expect(push(device, Date.parse(renewal) - 1, BREAKING)).toBe('dailyCap');
    expect(push(device, Date.parse(renewal), BREAKING)).toBe('sent');
  });

  it.each([
    ['bs', true, 'Udarna vijest · Una'],
    ['en', true, 'Breaking · Una'],
    ['en', false, 'Una'],
  ])('names its source (%s, breaking: %s)', (language, isBreaking, title) => {
    const article = anArrival({ isBreaking });
    const { claim } = judgeEditorPush(aDevice({ language }), aPush(article), clockAt(NOW));
    expect(claim.content).toEqual({ articleId: article.id, title, body: 'Tekst' });
  });

  it('skips an article that a topic showed, but not one that it only counted', () => {
    const device = aFollower();
    const [counted, shown] = arrivals(2);
    tell(device, NOW, [counted, shown]);
    expect([push(device, NOW, shown), push(device, NOW, counted)]).toEqual(['alreadySent', 'sent']);
  });
});

describe("a topic's push", () => {
  it.each([
    ['bs', 1, 'Una: Naslov'],
    ['bs', 3, '3 nova članka · Una: Naslov'],
    ['bs', 12, '12 novih članaka · Una: Naslov'],
    ['bs', 21, '21 novi članak · Una: Naslov'],
    ['en', 2, '2 new articles · Una: Naslov'],
  ])('counts in %s: %i', (language, count, body) => {
    const { claim } = tell(aFollower({ language }), NOW, arrivals(count));
    expect(claim.content).toMatchObject({ title: 'Budžet', body });
  });

  it('waits two hours after the last, also when the topic was merged meanwhile', () => {
    const device = aFollower();
    const merged = ['vlada', 'budzet'];
    tell(device, NOW, arrivals(1));
    expect(tell(device, NOW + 2 * HOUR - 1, arrivals(1), merged)).toEqual({
      retryAt: NOW + 2 * HOUR,
    });
    expect(tell(device, NOW + 2 * HOUR, arrivals(1), merged).claim).toBeDefined();
  });

  it('leaves out hidden sources, what an editor pushed, and what came before the follow', () => {
    const device = aDevice({ topicIds: ['budzet'], hiddenSourceIds: ['drina'] }, NOW);
    const pushed = anArrival();
    push(device, NOW, pushed);
    const known = [pushed, anArrival({ sourceId: 'drina' }), anArrival({ arrivedAt: NOW - 1 })];
    expect(tell(device, NOW, known)).toEqual({});
  });

  describe('leads with', () => {
    const report = (id, eventId, minutes, fields = {}) =>
      anArrival({ id, eventId, publishedAt: NOW + minutes * MINUTE, ...fields });
    const vote = report('vote', 'vote', 0, { startsEvent: true });
    const strike = report('strike', 'strike', 10, { startsEvent: true, sourceId: 'drina' });
    const strikeAgain = report('strikeAgain', 'strike', 20);
    const voteAgain = report('voteAgain', 'vote', 30);

    it.each([
      ['a new development, before a later rewording', [], [strike, voteAgain], 'strike'],
      [
        'its report from a shown source',
        ['drina'],
        [strike, strikeAgain, voteAgain],
        'strikeAgain',
      ],
      [
        'the newest report, if no development is shown',
        ['drina'],
        [strike, voteAgain],
        'voteAgain',
      ],
    ])('%s', (_lead, hiddenSourceIds, later, articleId) => {
      const device = aFollower({ hiddenSourceIds });
      tell(device, NOW, [vote]);
      const { claim } = tell(device, NOW + 2 * HOUR, [vote, ...later]);
      expect(claim.content.articleId).toBe(articleId);
    });
  });

  it('keeps the ledger bounded', () => {
    const device = aFollower();
    expect(tell(device, NOW, arrivals(2000)).claim).toBeDefined();
    expect(tell(device, NOW + 2 * HOUR, arrivals(1))).toEqual({});
    push(device, NOW + 4 * DAY);
    expect(Object.values(device.ledger).flat()).toHaveLength(2);
  });
});

it('keeps every limit through any run of pushes and travel', () => {
  const zones = ['Europe/Sarajevo', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];
  const step = fc.record({
    wait: fc.nat(60).map((minutes) => minutes * MINUTE),
    timezone: fc.option(fc.constantFrom(...zones), { freq: 2 }),
    byEditor: fc.boolean(),
    id: fc.nat(40).map(String),
    isBreaking: fc.boolean(),
  });
  const runs = fc.array(step, { minLength: 20, maxLength: 70, size: 'max' });
  fc.assert(
    fc.property(runs, fc.boolean(), (steps, travels) => {
      const device = aFollower();
      const got = [];
      let now = NOW;
      for (const { wait, timezone, byEditor, ...fields } of steps) {
        now += wait;
        if (travels && timezone) device.timezone = timezone;
        const article = anArrival(fields);
        const isSent = byEditor
          ? push(device, now, article) === 'sent'
          : tell(device, now, [article]).claim;
        if (!isSent) continue;

        const local = (at) => new Date(at).toLocaleString('sv', { timeZone: device.timezone });
        const [day, time] = local(now).split(' ');
        const sameKind = got.filter((earlier) => earlier.byEditor === byEditor);
        const perDay = countBy(sameKind, ({ at }) => local(at).slice(0, 10));
        expect(got.map(({ id }) => id)).not.toContain(article.id);
        if (time >= '23' || time < '07') expect(byEditor && article.isBreaking).toBe(true);
        if (byEditor) expect(perDay[day] ?? 0).toBeLessThan(5);
        else expect(sameKind.filter(({ at }) => now - at < 2 * HOUR)).toEqual([]);
        got.push({ at: now, id: article.id, byEditor });
      }
    }),
    { numRuns: 60 },
  );
});
