import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { fingerprintOf } from './fingerprint';

const FORMAT = 1;

/** Gzipped JSON: a fraction of the size of Firestore's own maps, and far quicker to decode. */
const packedSchema = z.object({ format: z.literal(FORMAT), gzip: z.instanceof(Buffer) });
export type Packed = z.infer<typeof packedSchema>;

export function pack(value: unknown): Packed {
  return { format: FORMAT, gzip: gzipSync(JSON.stringify(value)) };
}

/** Throws on a format from a later release, so that a rolled-back server cannot overwrite it. */
export function unpack<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  const { gzip } = packedSchema.parse(snapshot.data());
  return schema.parse(JSON.parse(gunzipSync(gzip).toString()));
}

/** Differs for any change to a packed document, without unpacking it. */
export function versionOf(stored: unknown): string {
  const packed = packedSchema.safeParse(stored).data;
  return packed ? fingerprintOf(packed.gzip) : '';
}
