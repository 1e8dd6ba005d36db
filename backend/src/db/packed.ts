import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { fingerprintOf } from './fingerprint';

/** Gzipped JSON: a fraction of the size of Firestore's own maps, and far quicker to decode. */
const packedSchema = z.object({ format: z.int(), gzip: z.instanceof(Buffer) });
export type Packed = z.infer<typeof packedSchema>;

export function pack(value: unknown, format = 1): Packed {
  return { format, gzip: gzipSync(JSON.stringify(value)) };
}

/** Throws if the document is missing, damaged or of another format. */
export function unpack<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>, format = 1): T {
  const { gzip } = packedSchema.extend({ format: z.literal(format) }).parse(snapshot.data());
  return schema.parse(JSON.parse(gunzipSync(gzip).toString()));
}

/** Differs for any change to a packed document, without unpacking it. */
export function versionOf(stored: unknown): string {
  const packed = packedSchema.safeParse(stored).data;
  return packed ? `${packed.format}.${fingerprintOf(packed.gzip)}` : '';
}
