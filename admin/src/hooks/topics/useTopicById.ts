import { useQuery } from '@tanstack/react-query';
import { readTopic } from '../../api/topics';

export function useTopicById(id: string) {
  return useQuery({ queryKey: ['topic', id], queryFn: () => readTopic(id) });
}
