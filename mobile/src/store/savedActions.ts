import type { Save } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { showToast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import type { Outcome, Removal } from '@/library/Shelf';
import { library } from './library';

export const save = (copy: Save) => report(library.saved.add(copy.article.id, copy));
export const unsave = (id: string) => offerUndo(library.saved.remove(id), 'unsaved');
export const follow = (id: string, title: string) => report(library.followed.add(id, { title }));
export const unfollow = (id: string) => offerUndo(library.followed.remove(id), 'unfollowed');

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
