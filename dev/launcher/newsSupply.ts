import type { CatalogueEntry } from '@vrelo/core';
import { CATALOGUE } from '../../backend/src/sources/catalogue';
import { startReplayPortals } from '../portals/replay/replayPortals';
import { startSamplePortals } from '../portals/samplePortals';
import { portalsOrigin, type StackAddress } from '../stack/environment';
import type { Service } from '../stack/service';
import type { StartOptions } from './options';

export async function startNewsSupply(
  stack: StackAddress,
  { news, bindHost }: StartOptions,
): Promise<Service & { catalogue: CatalogueEntry[] }> {
  const server = { bindHost, origin: portalsOrigin(stack), port: stack.ports.portals };
  switch (news.kind) {
    case 'samples':
      return startSamplePortals(server);
    case 'replay':
      return startReplayPortals({ ...server, ...news });
    case 'live':
      return { catalogue: CATALOGUE, close: () => Promise.resolve() };
  }
}
