import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { CatalogueEntry } from '@vrelo/core';

export interface PortalsOptions {
  bindHost: string;
  port: number;
  /** Where readers and ingestion reach the server, with no trailing slash. */
  origin: string;
  clock?: () => number;
}

export interface RunningPortals {
  catalogue: CatalogueEntry[];
  close: () => Promise<void>;
}

export async function servePortals(
  site: RequestListener,
  catalogue: CatalogueEntry[],
  { bindHost, port }: PortalsOptions,
): Promise<RunningPortals> {
  const server = createServer(site).listen(port, bindHost);
  await once(server, 'listening');
  return {
    catalogue,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
