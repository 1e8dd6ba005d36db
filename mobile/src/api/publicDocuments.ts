import { PATHS, unpackPublic, type ChangeList, type FrontPage } from '@vrelo/core';
import { doc, getDoc } from 'firebase/firestore/lite';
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

export async function fetchChangeList(): Promise<ChangeList> {
  return changeListOrBlank.parse(await readDocument(PATHS.changeList));
}
