import { AddArticlesDialog } from './AddArticlesDialog';
import { MergeDialog } from './MergeDialog';
import { RenameDialog } from './RenameDialog';
import type { TopicDialogProps, TopicTask } from './topicTask';

const DIALOGS = { add: AddArticlesDialog, rename: RenameDialog, merge: MergeDialog };

export function TopicTaskDialog({ kind, ...dialog }: TopicTask & TopicDialogProps) {
  const TaskDialog = DIALOGS[kind];
  return <TaskDialog {...dialog} />;
}
