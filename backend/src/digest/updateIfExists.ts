import { GrpcStatus, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

/** An account can be deleted at any moment, and its documents must then stay gone. */
export async function updateIfExists(ref: DocumentReference, change: DocumentData): Promise<void> {
  try {
    await ref.update(change);
  } catch (error) {
    const isGone = error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
    if (!isGone) throw error;
  }
}
