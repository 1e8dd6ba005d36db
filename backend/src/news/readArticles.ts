import { articleSchema, type Article } from '@vrelo/core';
import { db } from '../db/firestore';
import { readAll, type Reader } from '../db/readAll';
import { refs } from '../db/refs';

/** In the order given, less any that no longer exists. */
export async function readArticles(
  wanted: readonly { id: string }[],
  reader: Reader = db,
): Promise<Article[]> {
  const targets = wanted.map(({ id }) => refs.articles.doc(id));
  return (await readAll(reader, targets)).map((snapshot) => articleSchema.parse(snapshot.data()));
}
