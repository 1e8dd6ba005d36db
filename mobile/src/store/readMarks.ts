import { idSchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validItemsOf } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from './deviceRecord';

const MAX_READ_MARKS = 1000;

const readMarksSchema = z.object({ articleIds: validItemsOf(idSchema) });

/** The articles that the reader opened and the first reports of their events, oldest first. */
export const useReadMarks = create<z.infer<typeof readMarksSchema>>(() => ({ articleIds: [] }));

export function restoreReadMarks(): Promise<void> {
  return keepOnDevice(useReadMarks, deviceRecord('readMarks', readMarksSchema));
}

export function markRead(articleId: string): void {
  const { articleIds } = useReadMarks.getState();
  if (articleIds.includes(articleId)) return;
  useReadMarks.setState({ articleIds: [...articleIds, articleId].slice(-MAX_READ_MARKS) });
}
