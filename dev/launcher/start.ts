import type { Service } from '../stack/service';
import { launch, type Keep } from './launch';
import { readStartOptions } from './options';

const services: Promise<Service>[] = [];
const keep: Keep = (starting) => {
  services.push(starting);
  return starting;
};

// The listeners stay, because npm passes Ctrl-C on a second time.
const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

try {
  await Promise.race([launch(readStartOptions(process.argv.slice(2)), keep), interrupted]);
  console.log('\nSaving the data and stopping');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

while (services.length > 0) {
  const service = await services.pop()?.catch(() => undefined);
  await service?.close();
}
process.exit();
