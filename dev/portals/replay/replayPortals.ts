import { DAY, HOUR, siteOf } from '@vrelo/core';
import express from 'express';
import { catalogueEntryOn } from '../../../backend/src/sources/catalogue';
import { logoPng } from '../pictures/render';
import { servePortals, type PortalsOptions, type RunningPortals } from '../serve';
import { groupByPortal, headlinesXml, moveToPresent, readHeadlines } from './headlines';

/** Serves a headlines file as one feed per portal: `days` of it at once, the rest in real time. */
export async function startReplayPortals(
  options: PortalsOptions & { file: string; days?: number },
): Promise<RunningPortals> {
  const { file, days = 1, origin, clock = Date.now } = options;
  const portals = groupByPortal(moveToPresent(await readHeadlines(file), days * DAY, clock()));
  // The extra hour lets the first ingestion still find the oldest headlines.
  const feedSpan = days * DAY + HOUR;
  const site = express();

  portals.forEach(({ id, homeUrl, headlines }, index) => {
    // With a logo in the feed, nothing asks the real portal for its icon.
    const channel = { title: id, homeUrl, logoUrl: `${origin}/${id}/logo.png` };
    const logo = {
      name: id,
      colour: `hsl(${Math.round((360 * index) / portals.length)}, 65%, 34%)`,
    };
    site.get(`/${id}/logo.png`, async (_, response) =>
      response.type('png').send(await logoPng(logo)),
    );
    site.get(`/${id}/feed`, (_, response) => {
      const now = clock();
      const listed = headlines.filter(
        ({ publishedAt }) => publishedAt <= now && publishedAt > now - feedSpan,
      );
      response.type('xml').send(headlinesXml(channel, listed));
    });
  });

  const catalogue = portals.map(({ id, homeUrl }) => ({
    id,
    name: id,
    city: catalogueEntryOn(siteOf(new URL(homeUrl)))?.city ?? null,
    homeUrl,
    feeds: [{ url: `${origin}/${id}/feed`, section: null }],
    sectionMap: {},
  }));
  return servePortals(site, catalogue, options);
}
