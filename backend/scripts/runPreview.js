// Bundling the command takes a fraction of the time that tsx needs to load its modules one by one.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const outdir = mkdtempSync(join(tmpdir(), 'vrelo-preview-'));
process.on('exit', () => rmSync(outdir, { recursive: true }));

/** Leaves the HTTP client where it is installed, since most previews never load it. */
const installedClient = {
  name: 'installed-client',
  setup({ onResolve }) {
    onResolve(
      { filter: /^(got|request-filtering-agent|firebase-functions\/params)$/ },
      ({ path }) => ({
        path: import.meta.resolve(path),
        external: true,
      }),
    );
  },
};

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    preview: 'preview.ts',
    stemWorker: 'preview/stemWorker.ts',
    linkWorker: 'preview/linkWorker.ts',
  },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  plugins: [installedClient],
});
await import(pathToFileURL(join(outdir, 'preview.mjs')).href);
