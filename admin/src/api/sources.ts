import {
  detailsOf,
  ingestionReportSchema,
  PATHS,
  SOURCE_LIMIT,
  sourceSchema,
  sourceSetupSchema,
  type FeedAddress,
  type FeedHealth,
  type Source,
  type SourceDetails,
} from '@vrelo/core';
import { collection, getDocs, limit, query } from 'firebase/firestore/lite';
import { firestore } from '../config/firebase';
import { inTime, readDocument, validRows } from './documents';

/** A source, how it is read, and how that went in the last run. */
export interface SourceProfile extends Source {
  details: SourceDetails;
  feeds: (FeedAddress & { health: FeedHealth | undefined })[];
}

/** Enabled or not, by name. */
export async function readAllSources(): Promise<Source[]> {
  const all = query(collection(firestore, PATHS.sources), limit(SOURCE_LIMIT));
  const sources = validRows((await inTime(getDocs(all))).docs, sourceSchema);
  return sources.sort((a, b) => a.name.localeCompare(b.name, 'bs'));
}

export async function readSourceProfiles(): Promise<SourceProfile[]> {
  // A source and its setup are written together, so in this order every source finds its own.
  const sources = await readAllSources();
  const [setups, report] = await Promise.all([
    inTime(getDocs(collection(firestore, PATHS.sourceSetups))),
    readDocument(PATHS.lastIngestion, ingestionReportSchema.nullable().catch(null)),
  ]);
  return sources.map((source) => {
    const setup = setups.docs.find(({ id }) => id === source.id)?.data();
    const details = detailsOf(source, sourceSetupSchema.safeParse(setup).data);
    const feeds = details.feeds.map((feed) => ({
      ...feed,
      health: report?.feeds.find(({ sourceId, url }) => sourceId === source.id && url === feed.url),
    }));
    return { ...source, details, feeds };
  });
}
