import { archiveQuietTopics } from './archiveQuietTopics';
import { expireArticles } from './expireArticles';

export async function runUpkeep(now: number): Promise<void> {
  await expireArticles(now);
  await archiveQuietTopics(now);
}
