import { writeNews } from '../news/writeNews';

export async function setSourceEnabled(id: string, enabled: boolean, now: number): Promise<void> {
  await writeNews(now, ({ sources }) => sources.update(id, { enabled }));
}
