import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { execa } from 'execa';
import backend from '../backend/package.json' with { type: 'json' };

/** The Firebase CLI looks for the first two by name, and sharp is native. */
const INSTALLED_ON_DEPLOY = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

/** Bundled CommonJS packages still `require` Node's own modules. */
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

interface BundleOptions {
  entry: string;
  outDir: string;
  conditions?: string[];
}

/** Writes a folder that Cloud Functions can install and run without the workspace. */
export async function bundleFunctions({
  entry,
  outDir,
  conditions = [],
}: BundleOptions): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: join(outDir, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    conditions,
    external: [...INSTALLED_ON_DEPLOY],
    banner: { js: REQUIRE_SHIM },
    sourcemap: 'external',
    sourcesContent: false,
  });
  const manifest = {
    name: 'vrelo-functions',
    version: backend.version,
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '24' },
    dependencies: Object.fromEntries(
      INSTALLED_ON_DEPLOY.map((name) => [name, backend.dependencies[name]]),
    ),
  };
  await writeFile(join(outDir, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** npm prunes the workspace's lockfile to the bundle's needs, so a deploy installs what was tested. */
export async function lockFunctions(outDir: string): Promise<void> {
  await copyFile('package-lock.json', join(outDir, 'package-lock.json'));
  await execa({ cwd: outDir })`npm install --package-lock-only --offline --no-audit`;
}
