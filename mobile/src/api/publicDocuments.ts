import { PATHS, unpackPublic, type ChangeList, type FrontPage } from '@vrelo/core';
import { doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore/lite';
import { publicFirestore } from './backend';
import { validChangeList, validFrontPage } from './schemas';

// Neither document exists until the server has ingested for the first time.
const frontPageOrBlank = validFrontPage.default({
  builtAt: 0,
  latestChange: 0,
  sources: [],
  candidates: [],
});
const changeListOrBlank = validChangeList.default({
  revision: 0,
  latestChange: 0,
  frontPageBuiltAt: 0,
  frontPageUrgentAt: 0,
  changes: [],
});

async function readDocument(path: string): Promise<unknown> {
  const stored = (await getDoc(doc(publicFirestore, path))).data();
  return stored && unpackPublic(stored);
}

export async function fetchFrontPage(): Promise<FrontPage> {
  return frontPageOrBlank.parse(await readDocument(PATHS.frontPage));
}

/** Downloads nothing while the server's list is still the `known` one. */
export async function fetchChangeList(known?: ChangeList | null): Promise<ChangeList> {
  if (!known) return changeListOrBlank.parse(await readDocument(PATHS.changeList));
  const { parent } = doc(publicFirestore, PATHS.changeList);
  const { docs } = await getDocs(query(parent, where('revision', '!=', known.revision), limit(1)));
  return docs[0] ? validChangeList.parse(unpackPublic(docs[0].data())) : known;
}
