import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { bundleFunctions, lockFunctions } from './bundleFunctions';
import { functionsDotenv, RELEASE_BUILD, requireSettings } from './settings';
import { refuseDevCode, removeSourceMaps } from './sourceMaps';

const run = execa({
  stdio: 'inherit',
  env: RELEASE_BUILD,
});

const BUILDS: Record<string, () => Promise<unknown>> = {
  'backend/dist': async () => {
    await bundleFunctions({ entry: 'backend/src/index.ts', outDir: 'backend/dist' });
    await lockFunctions('backend/dist');
    await writeFile('backend/dist/.env', functionsDotenv(process.env));
  },
  'admin/dist': () => run`npm exec -w admin -- vite build --sourcemap hidden`,
  'mobile/dist': () => run`npm exec -w mobile -- expo export --platform all --source-maps external`,
};

try {
  if (existsSync('.env')) process.loadEnvFile();
  requireSettings(process.env);
  for (const [outDir, build] of Object.entries(BUILDS)) {
    await rm(outDir, { recursive: true, force: true });
    await build();
    await refuseDevCode(outDir);
    await removeSourceMaps(outDir);
    console.log(`Built ${outDir}, with nothing from dev/.`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
