import { evidenceOf, sidesWithOwnDetail, type Evidence } from './evidence';
import model from './sameStory.model.json' with { type: 'json' };
import type { StoryProfile } from './StoryProfile';
import { titleVerdictOf } from './titleVerdict';

/**
 * 'twin' is the same story under a near-identical title, and 'same' in other words. 'rival' is the
 * same kind of news with another place, name, number or day, and keeps an article out of a topic.
 */
export type Verdict = 'twin' | 'same' | 'different' | 'rival';

export const isOneStory = (verdict: Verdict): boolean => verdict === 'twin' || verdict === 'same';

export type SameStoryModel = Evidence & { bias: number };
export const MEASURES = [
  'sharedNames',
  'sharedWords',
  'sharedBeyondTitles',
  'namesDisagree',
] as const satisfies (keyof Evidence)[];

const DECISIVE_KINDS = ['number', 'weekday', 'relativeDay', 'month'] as const;

/** The verdict where a fixed rule gives one, and otherwise the evidence for the model to weigh. */
export function applyRules(a: StoryProfile, b: StoryProfile): Verdict | Evidence {
  const byTitles = titleVerdictOf(a, b);
  if (byTitles !== null) return byTitles;
  if (DECISIVE_KINDS.some((kind) => sidesWithOwnDetail(a, b, kind) === 2)) return 'different';

  const evidence = evidenceOf(a, b);
  return evidence.namesDisagree && evidence.sharedNames === 0 ? 'rival' : evidence;
}

/** Above zero for one story. */
export const weighEvidence = (evidence: Evidence, weights: SameStoryModel): number =>
  MEASURES.reduce((sum, measure) => sum + weights[measure] * evidence[measure], weights.bias);

export function verdictOf(
  a: StoryProfile,
  b: StoryProfile,
  weights: SameStoryModel = model,
): Verdict {
  const outcome = applyRules(a, b);
  if (typeof outcome === 'string') return outcome;
  return weighEvidence(outcome, weights) > 0 ? 'same' : 'different';
}
