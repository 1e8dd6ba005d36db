import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE = 200;

/** All that a query matches, a page at a time, so that memory does not grow with their number. */
export async function* inPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(PAGE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE).get());
  }
}
