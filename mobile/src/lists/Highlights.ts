import { pickBreaking, pickTopStories, type Article, type FrontPage } from '@vrelo/core';
import { createStore } from 'zustand/vanilla';
import type { Notice } from './contents';
import { onlyShown, type SourceFilter } from './sourceFilter';

export interface HomeHighlights {
  breaking: Article | null;
  topStories: Article[];
}

/** Home's banner and carousel. They change only when told to, so they hold still under a thumb. */
export class Highlights {
  readonly store = createStore<HomeHighlights>(() => ({ breaking: null, topStories: [] }));
  private readonly removedIds = new Set<string>();

  constructor(
    private readonly getSituation: () => {
      frontPage: FrontPage | null;
      filter: SourceFilter | null;
    },
  ) {}

  renewBanner(): void {
    const [breaking = null] = pickBreaking(this.candidates, Date.now());
    if (breaking !== this.store.getState().breaking) this.store.setState({ breaking });
  }

  renewAll(): void {
    this.store.setState({ topStories: pickTopStories(this.candidates, Date.now()) });
    this.renewBanner();
  }

  /** A removed article must not stay on show, even at the price of a jump. */
  hear(notices: readonly Notice[]): void {
    for (const { id, kind } of notices) if (kind === 'removed') this.removedIds.add(id);
    if (this.onShow.some(({ id }) => this.removedIds.has(id))) this.renewAll();
  }

  get onShow(): Article[] {
    const { breaking, topStories } = this.store.getState();
    return breaking ? [breaking, ...topStories] : topStories;
  }

  private get candidates(): Article[] {
    const { frontPage, filter } = this.getSituation();
    const shown = onlyShown(frontPage?.candidates ?? [], filter);
    return shown.filter(({ id }) => !this.removedIds.has(id));
  }
}
