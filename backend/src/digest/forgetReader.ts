import { db } from '../db/firestore';
import { digests } from './refs';

export async function forgetReader(uid: string): Promise<void> {
  const { docs } = await digests.where('userId', '==', uid).select().get();
  const batch = db.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
}
