import { join } from 'node:path';
import type { Ports } from './ports';
import { LOOPBACK } from './project';
import type { Service } from './service';

/** Catches all mail. It stays on loopback, as its inbox holds the editor's sign-in codes. */
export async function startMailServer(ports: Ports, dir: string): Promise<Service> {
  // It takes seconds to load, which would hold up the launcher's first line.
  const { MailDev } = await import('maildev');
  const server = new MailDev({
    smtp: ports.smtp,
    ip: LOOPBACK,
    web: ports.inbox,
    webIp: LOOPBACK,
    mailDirectory: join(dir, 'mail'),
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  await server.start();
  return { close: () => server.stop() };
}
