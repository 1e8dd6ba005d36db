import { createProxyServer } from 'httpxy';
import { createServer, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import sirv from 'sirv';
import { FUNCTIONS_REGION } from '@vrelo/core';
import { CONSOLE_DIR, CONSOLE_PATH } from './consoleBuild';
import type { Ports } from './ports';
import { loopbackOrigin, PROJECT_ID } from './project';
import { serve, type Service } from './service';

/** The calls that a client SDK makes. The emulators' other paths are their admin access. */
const CLIENT_ROUTES: [RegExp, keyof Ports][] = [
  [
    new RegExp(`^/v1/projects/${PROJECT_ID}/databases/\\(default\\)/documents[\\w./-]*:\\w+$`),
    'firestore',
  ],
  [/^\/identitytoolkit\.googleapis\.com\/v1\/accounts:(signInWithCustomToken|lookup)$/, 'auth'],
  [/^\/securetoken\.googleapis\.com\/v1\/token$/, 'auth'],
  [new RegExp(`^/${PROJECT_ID}/${FUNCTIONS_REGION}/[\\w./-]+$`), 'functions'],
];

/** The emulators treat other bearer tokens, such as "owner", as the administrator's. */
const USER_TOKEN = /^Bearer eyJ[\w-]+\.[\w-]+\.[\w-]*$/;

interface GatewayOptions {
  bindHost: string;
  /** The app: the origin of a Metro server, or the folder of a web build. */
  app?: string;
}

/** One origin for the app and the emulators' client APIs, and the only way in from the LAN. */
export function startGateway(ports: Ports, { bindHost, app }: GatewayOptions): Promise<Service> {
  const proxy = createProxyServer();
  const forwardTo =
    (target: string): RequestListener =>
    (request, response) => {
      proxy.web(request, response, { target }).catch(() => response.destroy());
    };
  const metro = app?.startsWith('http://') ? app : undefined;
  const serveApp = metro ? forwardTo(metro) : app ? serveFolder(app) : refuseWith(404);

  const server = createServer((request, response) => {
    const url = new URL(`http://gateway${request.url ?? '/'}`);
    const emulator = CLIENT_ROUTES.find(([path]) => path.test(url.pathname))?.[1];
    const { authorization } = request.headers;
    const claimsAdmin =
      url.searchParams.has('access_token') ||
      (authorization !== undefined && !USER_TOKEN.test(authorization));

    request.url = url.pathname + url.search;
    // As behind Google's front end, the last entry is one that the caller cannot choose.
    request.headers['x-forwarded-for'] = [
      request.headers['x-forwarded-for'] ?? [],
      request.socket.remoteAddress,
    ]
      .flat()
      .join(', ');
    if (`${url.pathname}/`.startsWith(`${CONSOLE_PATH}/`)) serveConsole(request, response);
    else if (!emulator) serveApp(request, response);
    else if (claimsAdmin) refuseWith(403)(request, response);
    else forwardTo(loopbackOrigin(ports[emulator]))(request, response);
  });

  if (metro) {
    server.on('upgrade', (request, socket: Socket, head) => {
      proxy.ws(request, socket, { target: metro }, head).catch(() => socket.destroy());
    });
  }
  return serve(server, ports.gateway, bindHost);
}

const serveFolder = (dir: string) => sirv(dir, { single: true, dev: true });

const serveConsole: RequestListener = (request, response) => {
  request.url = request.url?.replace(new RegExp(`^${CONSOLE_PATH}/?`), '/');
  serveFolder(CONSOLE_DIR)(request, response);
};

const refuseWith =
  (status: number): RequestListener =>
  (_request, response) => {
    response.writeHead(status).end();
  };
