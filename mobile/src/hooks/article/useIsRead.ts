import { useReadMarks } from '@/store/readMarks';

export function useIsRead(articleId: string): boolean {
  return useReadMarks(({ articleIds }) => articleIds.includes(articleId));
}
