import { parseArgs } from 'node:util';
import { parseTime } from '../../src/feeds/time/parseTime';

export const USAGE = `Usage: npm run -s preview -- [--json] [--now ISO] FILE_OR_URL...

Shows what ingestion would store from RSS or Atom feeds. Each argument is one source.

  --json     print one article a line, as JSON
  --now ISO  the time of ingestion, such as 2027-01-07T14:05:00Z (default: the present)`;

export interface PreviewOptions {
  addresses: string[];
  asJson: boolean;
  now: number;
}

export function parseOptions(args: string[]): PreviewOptions | 'help' | { problem: string } {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        json: { type: 'boolean', default: false },
        now: { type: 'string' },
        help: { type: 'boolean', short: 'h' },
      },
    });
    if (values.help) return 'help';
    const now = values.now === undefined ? Date.now() : parseTime(values.now);
    if (now === null) return { problem: `--now needs an ISO time, not "${values.now ?? ''}".` };
    if (positionals.length === 0) return { problem: 'Name at least one feed file or url.' };
    return { addresses: positionals, asJson: values.json, now };
  } catch (error) {
    if (error instanceof TypeError) return { problem: error.message };
    throw error;
  }
}
