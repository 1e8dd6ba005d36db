// A bundle starts in a fraction of the time that tsx needs to load the modules one by one.
import { existsSync, readdirSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const inProject = (...path) => join(import.meta.dirname, '../..', ...path);

async function bundleInto(outdir) {
  const { build } = await import('esbuild');
  const unfinished = `${outdir}.${process.pid}`;
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: {
      preview: 'preview.ts',
      stemWorker: 'preview/stemWorker.ts',
      linkWorker: 'preview/linkWorker.ts',
    },
    outdir: unfinished,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    // Most previews never load the HTTP client.
    external: ['got', 'request-filtering-agent', 'firebase-functions'],
  });
  // Another preview may have made the same bundle meanwhile.
  await rename(unfinished, outdir).catch(() => rm(unfinished, { recursive: true }));
}

const sources = ['backend/scripts', 'backend/src', 'core/src'].flatMap((folder) =>
  readdirSync(inProject(folder), { recursive: true }).map((file) => join(folder, file)),
);
const changedAt = Math.max(
  ...[...sources, 'package-lock.json'].map((file) => statSync(inProject(file)).ctimeMs),
);
const outdir = inProject('backend/node_modules/.cache', `preview-${changedAt}`);
if (!existsSync(outdir)) await bundleInto(outdir);
await import(pathToFileURL(join(outdir, 'preview.mjs')).href);
