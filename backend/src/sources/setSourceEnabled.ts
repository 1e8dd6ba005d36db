import { writeArchive } from '../archive/writeArchive';

export async function setSourceEnabled(id: string, enabled: boolean, now: number): Promise<void> {
  await writeArchive(now, ({ sources }) => sources.update(id, { enabled }));
}
