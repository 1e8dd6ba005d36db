import { join } from 'node:path';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-vrelo';
export const LOOPBACK = '127.0.0.1';

export const ROOT = join(import.meta.dirname, '../..');
/** Everything that local runs write, ignored by git. */
export const LOCAL_DIR = join(ROOT, '.local');

export const loopbackOrigin = (port: number) => `http://${LOOPBACK}:${port}`;
