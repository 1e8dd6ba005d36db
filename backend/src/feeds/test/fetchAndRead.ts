// A process of its own, which a test starts with a memory cap or a certificate to trust.
import { download } from '../../http/download';
import { FeedError } from '../../http/FeedError';
import { read } from './feeds';

async function outcomeOf(url, deadline) {
  try {
    const { bytes } = await download(url, { deadline });
    return read(bytes).drafts.length;
  } catch (error) {
    if (error instanceof FeedError) return error.fault;
    throw error;
  }
}

process.on('message', async ({ url, deadline }) => {
  process.env.VRELO_PORTALS_ORIGIN = new URL(url).origin;
  const outcome = await outcomeOf(url, deadline);
  process.send({ outcome, peakMegabytes: process.resourceUsage().maxRSS / 1024 });
});
