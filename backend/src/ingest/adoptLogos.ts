import type { ArchiveEdit } from '../archive/writeArchive';
import { portalIconOf } from '../feeds/logo';
import type { FeedMemory } from './feedMemory';
import type { SourcePoll } from './pollSource';

const logoIn = (feeds: readonly FeedMemory[]) => feeds.find(({ logoUrl }) => logoUrl)?.logoUrl;

/** Gives a source its feed's image when that is new, unless an editor has chosen another logo. */
export async function adoptLogos(edit: ArchiveEdit, polls: readonly SourcePoll[]): Promise<void> {
  for (const poll of polls) {
    const logoUrl = logoIn(poll.memories);
    const earlier = logoIn(poll.memoriesBefore);
    if (!logoUrl || logoUrl === earlier) continue;
    const [source] = await edit.sources.find([poll.source.id]);
    if (source && [earlier, portalIconOf(source.homeUrl)].includes(source.logoUrl)) {
      edit.sources.put({ ...source, logoUrl });
    }
  }
}
