import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { articlePage, directoryPage, portalHomePage } from './pages';
import { logoPng, pictureJpeg } from './pictures/render';
import { isSceneName } from './pictures/scenes';
import { PORTAL_IDS, PORTALS, type PortalId } from './portals';
import { feedPathOf, sampleFeedXml } from './sampleFeeds';
import { articleAtPath, articlesAt } from './schedule';
import { servePortals, type PortalsOptions, type RunningPortals } from './serve';

const MEDIA_FOLDER = fileURLToPath(new URL('media', import.meta.url));
const FURTHER_READING_COUNT = 4;

/** Serves the invented portals under one origin: their feeds, pages, logos, pictures and video. */
export function startSamplePortals(options: PortalsOptions): Promise<RunningPortals> {
  const site = express();
  site.get('/', (_, response) => response.send(directoryPage()));
  site.use('/media', mediaRoutes());
  for (const id of PORTAL_IDS) site.use(`/${id}`, portalRoutes(id, options));

  const catalogue = PORTAL_IDS.map((id) => ({
    id,
    name: PORTALS[id].name,
    city: PORTALS[id].city,
    homeUrl: `${options.origin}/${id}`,
    feeds: [{ url: `${options.origin}/${id}${feedPathOf(id)}`, section: null }],
    sectionMap: {},
  }));
  return servePortals(site, catalogue, options);
}

function mediaRoutes(): Router {
  return Router()
    .use(express.static(MEDIA_FOLDER))
    .get('/:scene/:seed.jpg', async ({ params: { scene, seed } }, response, next) => {
      if (isSceneName(scene) && /^\d{1,12}$/.test(seed)) {
        const picture = await pictureJpeg(scene, Number(seed));
        response.type('jpeg').set('Cache-Control', 'public, max-age=86400').send(picture);
      } else next();
    });
}

function portalRoutes(id: PortalId, { origin, clock = Date.now }: PortalsOptions): Router {
  const startedAt = clock();
  const listed = () => articlesAt(clock(), startedAt).filter(({ portal }) => portal === id);

  return Router()
    .get('/', (_, response) => response.send(portalHomePage(id, listed())))
    .get(feedPathOf(id), (_, response) =>
      response.type('xml').send(sampleFeedXml(id, listed(), origin)),
    )
    .get('/logo.png', async (_, response) => response.type('png').send(await logoPng(PORTALS[id])))
    .get('/*path', (request, response, next) => {
      const article = articleAtPath(request.baseUrl + request.path);
      if (article && article.publishedAt <= clock()) {
        const others = listed().filter(({ path }) => path !== article.path);
        response.send(articlePage(article, others.slice(0, FURTHER_READING_COUNT)));
      } else next();
    });
}
