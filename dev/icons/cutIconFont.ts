// Cuts Ionicons down to the icons that the app names: `npm run icons -- [NEW_NAME…]`.
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json' with { type: 'json' };
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import known from '../../mobile/assets/icons.json' with { type: 'json' };
import { ROOT } from '../stack/project';

const FULL_FONT = '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

async function readSource(folder: string): Promise<string> {
  const dir = join(ROOT, folder);
  const files = (await readdir(dir, { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return (await Promise.all(files.map((file) => readFile(join(dir, file), 'utf8')))).join('');
}

const added = process.argv.slice(2);
const unknown = added.find((name) => !(name in glyphs));
if (unknown !== undefined) throw new Error(`Ionicons has no icon named "${unknown}".`);

const source = (await Promise.all(['mobile/app', 'mobile/src', 'dev/app'].map(readSource))).join(
  '',
);
const isUsed = (name: string) => name in known && new RegExp(`['"]${name}['"]`).test(source);
const icons = Object.entries(glyphs).filter(([name]) => added.includes(name) || isUsed(name));

const font = await subsetFont(
  await readFile(new URL(import.meta.resolve(FULL_FONT))),
  String.fromCodePoint(...icons.map(([, codePoint]) => codePoint)),
);
await writeFile(join(ROOT, 'mobile/assets/icons.ttf'), font);
await writeFile(
  join(ROOT, 'mobile/assets/icons.json'),
  `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
);
console.log(`${icons.length} icons, ${font.length} bytes`);
