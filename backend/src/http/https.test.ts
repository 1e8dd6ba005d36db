import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { item, rss } from '../feeds/test/feeds';
import { startReader } from '../feeds/test/startReader';
import { download } from './download';
import { exempt } from './test/servers';

const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test portal' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const server = createServer({ cert, key }, (_, response) => response.end(rss(item())));
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());
const origin = `https://127.0.0.1:${server.address().port}`;

it('downloads a feed over HTTPS', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vrelo-certificate-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'trusted.pem');
  writeFileSync(file, cert);
  const reader = startReader({ env: { NODE_EXTRA_CA_CERTS: file } });
  onTestFinished(reader.stop);
  expect(await reader.fetch(origin)).toMatchObject({ outcome: 1 });
});

it('refuses a certificate that nobody vouches for', async () => {
  await expect(download(exempt(origin))).rejects.toMatchObject({
    fault: 'unreachable',
    detail: 'DEPTH_ZERO_SELF_SIGNED_CERT',
  });
});
