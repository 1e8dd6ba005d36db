import { TOPIC_LINK_WINDOW } from '@vrelo/core';
import { cosine } from './bag';
import { StoryIndex, type IndexedStory } from './StoryIndex';
import { StoryProfile } from './StoryProfile';
import type { ArticleTerms } from './articleTerms';
import { isOneStory, verdictOf } from './verdict';

/** Every member must resemble its topic's first article, so that links cannot drift in a chain. */
const LEAST_COSINE_TO_FIRST = { title: 0.35, text: 0.2 };

export interface StoryEntry {
  readonly id: string;
  readonly sourceId: string;
  readonly publishedAt: number;
  readonly topicId: string | null;
  readonly terms: ArticleTerms;
}

interface Story extends IndexedStory {
  readonly id: string;
  topicId: string | null;
}

/** The stories of one linking run and their topics. Add them oldest first. */
export class StoryMatcher {
  readonly #index = new StoryIndex<Story>();
  readonly #firstByTopic = new Map<string, Story>();

  add({ id, sourceId, publishedAt, topicId, terms }: StoryEntry): Story {
    const story = { id, sourceId, publishedAt, topicId, profile: new StoryProfile(terms) };
    this.#index.add(story);
    if (topicId !== null) this.assign(story, topicId);
    return story;
  }

  assign(story: Story, topicId: string): void {
    story.topicId = topicId;
    if (!this.#firstByTopic.has(topicId)) this.#firstByTopic.set(topicId, story);
  }

  /**
   * The stories to share a topic with this one. The first is the best match, which may have a
   * topic already; the others have none yet.
   */
  matchesOf(story: Story): Story[] {
    const matches: Story[] = [];
    const rivals: Story[] = [];
    const isElsewhere = (other: Story) => other.sourceId !== story.sourceId;
    // The source's own article is never a match, but it can be a rival within a topic.
    const isWanted = (other: Story) => isElsewhere(other) || other.topicId !== null;
    for (const other of this.#index.lookalikesOf(story, TOPIC_LINK_WINDOW, isWanted)) {
      const verdict = verdictOf(story.profile, other.profile);
      if (verdict === 'rival') rivals.push(other);
      else if (isOneStory(verdict) && isElsewhere(other)) matches.push(other);
    }

    const unlinked = matches.filter(({ topicId }) => topicId === null);
    // An existing topic comes first, so that one story is not split in two.
    const best = matches.find((match) => this.#mayJoin(story, match, rivals)) ?? unlinked.shift();
    if (!best) return [];

    const group = [best];
    for (const other of unlinked) {
      const members = [this.#firstOf(best), ...group];
      if (members.every((member) => mayShareTopic(other.profile, member.profile)))
        group.push(other);
    }
    return group;
  }

  #firstOf(member: Story): Story {
    return (member.topicId === null ? null : this.#firstByTopic.get(member.topicId)) ?? member;
  }

  #mayJoin({ profile }: Story, member: Story, rivals: readonly Story[]): boolean {
    if (member.topicId === null) return false;
    // A member's own headline takes the topic nowhere new.
    if (cosine(profile.title, member.profile.title) === 1) return true;
    if (rivals.some(({ topicId }) => topicId === member.topicId)) return false;
    return mayShareTopic(profile, this.#firstOf(member).profile);
  }
}

function mayShareTopic(a: StoryProfile, b: StoryProfile): boolean {
  const verdict = verdictOf(a, b);
  if (verdict !== 'different') return isOneStory(verdict);
  return (
    cosine(a.title, b.title) >= LEAST_COSINE_TO_FIRST.title ||
    cosine(a.text, b.text) >= LEAST_COSINE_TO_FIRST.text
  );
}
