import type { ListedArticle } from '@vrelo/core';
import { PushDialog } from '../pushes/PushDialog';
import { RecategoriseDialog } from './RecategoriseDialog';
import { RemoveDialog } from './RemoveDialog';

export interface ArticleTask {
  kind: 'markBreaking' | 'push' | 'recategorise' | 'remove';
  article: ListedArticle;
}

export type OnTask = (task: ArticleTask) => void;

interface ArticleTaskDialogProps extends ArticleTask {
  onClose: () => void;
}

/** Belongs to the page, since an article's row may leave the list while its dialog is open. */
export function ArticleTaskDialog({ kind, ...dialog }: ArticleTaskDialogProps) {
  if (kind === 'remove') return <RemoveDialog {...dialog} />;
  if (kind === 'recategorise') return <RecategoriseDialog {...dialog} />;
  return <PushDialog {...dialog} marksBreaking={kind === 'markBreaking'} />;
}
