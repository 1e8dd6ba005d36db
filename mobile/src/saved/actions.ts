import { saveOf, type Article, type Source } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { showToast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import type { Outcome, Removal } from './Collection';
import { saved } from './saved';

export const save = (article: Article, source: Source) =>
  report(saved.saves.add(article.id, saveOf(article, source)));
export const unsave = (id: string) => offerUndo(saved.saves.remove(id), 'unsaved');
export const follow = (id: string, title: string) => report(saved.follows.add(id, { title }));
export const unfollow = (id: string) => offerUndo(saved.follows.remove(id), 'unfollowed');

/** A success is felt and a failure is said. True if the change was made. */
async function report(change: Outcome | Promise<Outcome>): Promise<boolean> {
  const outcome = await change;
  if (outcome === 'done') tapLightly();
  else showToast({ message: i18n.t(`saved:${outcome}`), tone: 'failure' });
  return outcome === 'done';
}

async function offerUndo(removal: Promise<Removal>, what: 'unsaved' | 'unfollowed') {
  const { outcome, undo } = await removal;
  if (undo) {
    const action = { label: i18n.t('saved:undo'), onPress: () => void report(undo()) };
    showToast({ message: i18n.t(`saved:${what}`), action });
  }
  return report(outcome);
}
