import { execa } from 'execa';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { readStartOptions } from './options';

const start = (args, env = {}) =>
  execa(process.execPath, ['--import', 'tsx', 'dev/launcher/start.ts', ...args], {
    env,
    reject: false,
    all: true,
  });

test('everything binds to loopback unless --lan is given', () => {
  expect(readStartOptions([])).toEqual({
    news: { kind: 'samples' },
    host: '127.0.0.1',
    bindHost: '127.0.0.1',
    port: 8080,
  });
});

test.each([
  [['--live', '--replay', 'file']],
  [['--replay', 'file', '--days', 'tri']],
  [['--days', '3']],
  [['--port', 'high']],
  [['--phone', 'nokia']],
  [['--phone', 'ios', '--port', '9000']],
  [['--unknown']],
])('%j is refused with the usage', (args) => {
  expect(() => readStartOptions(args)).toThrow(/Usage: npm start/);
});

test('a busy port gets one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  const { all, exitCode } = await start(['--port', String(port)]);

  expect(all).toMatch(new RegExp(`^Port ${port} is busy\\..*$`));
  expect(exitCode).toBe(1);
});

test('missing Java gets one line', async () => {
  const { all, exitCode } = await start([], { PATH: '' });

  expect(all).toMatch(/^Java is missing\..*$/);
  expect(exitCode).toBe(1);
});
