import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeProject } from '../stack/emulators';
import { gatewayOrigin, stackEnvironment } from '../stack/environment';
import { startTestStack, webApp } from '../stack/testStack';

const stack = await startTestStack(await webApp());
const envFile = join(stack.dir, 'env.sh');
const variables = Object.entries(stackEnvironment(stack.address));
await writeFile(envFile, variables.map(([name, value]) => `export ${name}='${value}'\n`).join(''));

console.log(`A test stack is running at ${gatewayOrigin(stack.address)}.
  Run tests on it:                . ${envFile}
  Reload its functions and rules: kill -USR2 ${process.pid}`);

process.on('SIGUSR2', () => {
  writeProject(stack.address, stack.dir).catch(console.error);
});
await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await stack.close();
