import { once } from 'node:events';
import { brotliCompressSync, deflateRawSync, deflateSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { download } from './download';
import { drip, redirectTo, serve, serveExempt } from './test/servers';

const faultOf = (...args) =>
  download(...args).then(
    () => 'none',
    (error) => error.fault,
  );

describe('a portal that answers', () => {
  it('leaves no deadline behind to fire later', async () => {
    const origin = await serveExempt((_, response) => response.end('feed'));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const pending = download(origin);
    expect(vi.getTimerCount()).toBe(1);
    await pending;
    expect(vi.getTimerCount()).toBe(0);
  });

  it('is told who asks, and is followed through redirects', async () => {
    const origin = await serveExempt((request, response) => {
      if (request.url === '/old') return redirectTo('/new')(request, response);
      response.writeHead(200, { 'content-type': 'text/xml' }).end(request.headers['user-agent']);
    });
    const result = await download(`${origin}/old`);
    expect(result).toMatchObject({ url: `${origin}/new`, contentType: 'text/xml' });
    expect(String(result.bytes)).toMatch(/^Vrelo\//);
  });

  it.each([
    ['etag', 'if-none-match', '"v1"'],
    ['last-modified', 'if-modified-since', 'Thu, 07 Jan 2027 13:05:00 GMT'],
  ])('sends nothing again while its %s holds', async (header, condition, value) => {
    const origin = await serveExempt((request, response) => {
      if (request.headers[condition] === value) response.writeHead(304).end();
      else response.writeHead(200, { [header]: value }).end('feed');
    });
    const { etag, lastModified, notModified } = await download(origin);
    expect(notModified).toBe(false);
    const again = await download(origin, { etag, lastModified });
    expect(again).toMatchObject({ notModified: true, etag, lastModified });
  });

  it.each([
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('may compress with %s', async (encoding, compress) => {
    const origin = await serveExempt((_, response) =>
      response.writeHead(200, { 'content-encoding': encoding }).end(compress('vijesti')),
    );
    expect(String((await download(origin)).bytes)).toBe('vijesti');
  });

  it('may leave the header off its deflate stream, whatever the stream starts with', async () => {
    let text;
    const origin = await serveExempt((_, response) =>
      response.writeHead(200, { 'content-encoding': 'deflate' }).end(deflateRawSync(text)),
    );
    await fc.assert(
      fc.asyncProperty(fc.lorem({ maxCount: 300, size: 'max' }), async (words) => {
        text = words;
        expect(String((await download(origin)).bytes)).toBe(text);
      }),
      { numRuns: 30 },
    );
  });

  it.each(['', 'content-length: 4\r\n', 'content-encoding: gzip\r\ncontent-length: 4\r\n'])(
    'may send a body with its 304, after the headers %j',
    async (headers) => {
      const origin = await serveExempt(({ socket }) =>
        socket.end(`HTTP/1.1 304 Not Modified\r\n${headers}\r\nfeed`),
      );
      expect(await download(origin, { etag: '"v1"' })).toMatchObject({ notModified: true });
    },
  );

  it.each([
    ['https://vrelo.example/o-nama', 'https://vrelo.example/o-nama'],
    [' Đorđe <desk@vrelo.example>\n', 'desk@vrelo.example'],
    ['', 'vijesti@vrelo.example'],
  ])('is told, of the contact address %j, %s', async (setting, told) => {
    const origin = await serveExempt(({ headers }, response) =>
      response.end(headers['user-agent']),
    );
    vi.stubEnv('MAIL_FROM', 'Vrelo <vijesti@vrelo.example>').stubEnv('CONTACT_ADDRESS', setting);
    expect(String((await download(origin)).bytes)).toContain(`; ${told})`);
  });
});

describe('a portal that misbehaves', () => {
  it('is hung up on once its answer is of no use', async () => {
    let closed;
    const origin = await serveExempt((_, response) => {
      closed = once(response, 'close');
      response.writeHead(500).write('…');
    });
    expect(await faultOf(origin)).toBe('httpStatus');
    await closed;
  });

  it('has its status named', async () => {
    const origin = await serveExempt((_, response) => response.writeHead(403).end('No'));
    await expect(download(origin)).rejects.toMatchObject({
      fault: 'httpStatus',
      detail: 'HTTP 403',
    });
  });

  it.each([
    [403, { 'cf-mitigated': 'challenge' }, '', 'challenge'],
    [503, { server: 'cloudflare' }, '<title>Just a moment...</title>', 'challenge'],
    [403, { server: 'cloudflare' }, '<title>Zabranjeno</title>', 'httpStatus'],
  ])('answers %i %j %s, which is the fault %s', async (status, headers, page, fault) => {
    const origin = await serveExempt((_, response) =>
      response.writeHead(status, headers).end(page),
    );
    expect(await faultOf(origin)).toBe(fault);
  });

  it.each([
    ['stays silent', () => {}],
    ['drips', drip],
    ['dawdles over each redirect', (...args) => setTimeout(() => redirectTo('/')(...args), 100)],
  ])('meets one deadline when it %s', async (_, handler) => {
    expect(await faultOf(await serveExempt(handler), { deadline: 300 })).toBe('timeout');
  });

  it.each([
    [200, 'tooLarge'],
    [500, 'httpStatus'],
    [302, 'tooManyRedirects'],
  ])('cannot inflate 2 MB into 2 GB under status %i', async (status, fault) => {
    const bomb = Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(2 ** 20))));
    const origin = await serveExempt((_, response) =>
      response.writeHead(status, { 'content-encoding': 'gzip', location: '/' }).end(bomb),
    );
    const kilobytesBefore = process.resourceUsage().maxRSS;
    expect(await faultOf(origin)).toBe(fault);
    expect(process.resourceUsage().maxRSS - kilobytesBefore).toBeLessThan(100_000);
  });

  it('may fill the size limit but not pass it', async () => {
    const origin = await serveExempt((_, response) => response.end(Buffer.alloc(100)));
    expect(await faultOf(origin, { maxBytes: 100 })).toBe('none');
    expect(await faultOf(origin, { maxBytes: 99 })).toBe('tooLarge');
  });

  it('is cut off when it hangs up midway, and unreachable when it does so at once', async () => {
    const origin = await serveExempt((request, response) => {
      if (request.url === '/at-once') return response.destroy();
      response.writeHead(200, { 'content-length': 1000 }).write('<rss>');
      request.socket.end();
    });
    expect(await faultOf(`${origin}/midway`)).toBe('cutOff');
    expect(await faultOf(`${origin}/at-once`)).toBe('unreachable');
  });
});

describe('the guard', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'refuses loopback spelled %s',
    async (host) => {
      const handler = vi.fn();
      const url = (await serve(handler)).replace('127.0.0.1', host);
      expect(await faultOf(url)).toBe('privateAddress');
      expect(await faultOf(url.replace('http:', 'https:'))).toBe('privateAddress');
      expect(handler).not.toHaveBeenCalled();
    },
  );

  it('does not let the exempt origin redirect to another private server', async () => {
    const handler = vi.fn();
    const origin = await serveExempt(redirectTo(await serve(handler)));
    expect(await faultOf(origin)).toBe('privateAddress');
    expect(handler).not.toHaveBeenCalled();
  });

  it.each(['data:text/xml,feed', 'http://'])('refuses %s, also as a redirect', async (address) => {
    expect(await faultOf(address)).toBe('invalidAddress');
    expect(await faultOf(await serveExempt(redirectTo(address)))).toBe('invalidAddress');
  });
});
