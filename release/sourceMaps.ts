import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Each bundler writes a source's path its own way: from the root, or up from the map. */
const isUnder = (folder: string, source: string) =>
  source.replace(/^(\.\.\/|\/)+/, '').startsWith(folder);

/** Throws when the source maps below `outDir` show that anything from dev/ was bundled. */
export async function refuseDevCode(outDir: string): Promise<void> {
  const sources = (await Promise.all((await sourceMapsIn(outDir)).map(sourcesOf))).flat();
  if (!sources.some((source) => isUnder('core/', source))) {
    throw new Error(`The source maps in ${outDir} do not list the project's files.`);
  }
  const leaked = sources.filter((source) => isUnder('dev/', source));
  if (leaked.length > 0) throw new Error(`${outDir} holds local code: ${leaked.join(', ')}`);
}

/** They hold the whole source, which a web server would hand to anyone. */
export async function removeSourceMaps(outDir: string): Promise<void> {
  for (const map of await sourceMapsIn(outDir)) await rm(map);
}

async function sourceMapsIn(outDir: string): Promise<string[]> {
  const files = await readdir(outDir, { recursive: true });
  return files.filter((file) => file.endsWith('.map')).map((file) => join(outDir, file));
}

async function sourcesOf(mapFile: string): Promise<string[]> {
  return (JSON.parse(await readFile(mapFile, 'utf8')) as { sources: string[] }).sources;
}
