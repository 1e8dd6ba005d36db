import { saveOf, type Article, type Source } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { offerUndo, showToast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import type { Outcome, Removal } from './Collection';
import { saved } from './saved';

export const save = (article: Article, source: Source) =>
  report(saved.saves.add(article.id, saveOf(article, source)));
export const unsave = (id: string) => reportRemoval(saved.saves.remove(id), 'unsaved');
export const follow = (id: string, title: string) => report(saved.follows.add(id, { title }));
export const unfollow = (id: string) => reportRemoval(saved.follows.remove(id), 'unfollowed');

/** A haptic for a success, a toast for a failure. True if the change was made. */
async function report(change: Outcome | Promise<Outcome>): Promise<boolean> {
  const outcome = await change;
  if (outcome === 'done') tapLightly();
  else showToast({ message: i18n.t(`saved:${outcome}`), tone: 'failure' });
  return outcome === 'done';
}

async function reportRemoval(removal: Promise<Removal>, what: 'unsaved' | 'unfollowed') {
  const { outcome, undo } = await removal;
  if (undo) offerUndo(i18n.t(`saved:${what}`), () => void report(undo()));
  return report(outcome);
}
