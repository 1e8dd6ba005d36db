import type { Topic } from '@vrelo/core';
import { ListPlus, Merge, Pencil } from 'lucide-react';

export const TOPIC_TASKS = [
  { kind: 'rename', icon: Pencil },
  { kind: 'merge', icon: Merge },
  { kind: 'add', icon: ListPlus },
] as const;

export interface TopicTask {
  kind: (typeof TOPIC_TASKS)[number]['kind'];
  topic: Topic;
}

export interface TopicDialogProps {
  topic: Topic;
  onClose: () => void;
}
