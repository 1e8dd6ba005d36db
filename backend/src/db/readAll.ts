import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

/** The database itself, or a transaction. */
export interface Reader {
  getAll(...targets: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

/** The documents that exist among `targets`, in one round trip. */
export async function readAll(
  reader: Reader,
  targets: readonly DocumentReference[],
): Promise<DocumentSnapshot[]> {
  if (targets.length === 0) return [];
  return (await reader.getAll(...targets)).filter((snapshot) => snapshot.exists);
}
