import { parseArgs } from 'node:util';
import { operate } from './operate';

await operate(async () => {
  parseArgs();
  const { CHECKS } = await import('./doctor/checks');
  const { withClient } = await import('./doctor/client');

  let faultCount = 0;
  await withClient(async (client) => {
    for (const [name, check] of Object.entries(CHECKS)) {
      const { summary, faults } = await check(client).catch((error: unknown) => ({
        summary: '',
        faults: [{ problem: `Not checked: ${String(error)}`, repair: 'Mend the faults above.' }],
      }));
      if (faults.length === 0) console.log(`ok     ${name}: ${summary}`);
      for (const { problem, repair } of faults) {
        console.log(`FAULT  ${name}: ${problem}\n       Repair: ${repair}`);
      }
      faultCount += faults.length;
    }
  });
  if (faultCount > 0) throw new Error(`Faults: ${faultCount}.`);
  return 'No faults.';
});
