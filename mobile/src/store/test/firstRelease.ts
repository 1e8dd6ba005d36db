import { device } from './device';
import records from './records-1.0.json';

/** Every kind of record, as release 1.0 writes it. Phones hold these, so never edit the file. */
export const FIRST_RELEASE = new Map(
  Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
);

export const dataOf = (name) => records[`vrelo/${name}`].data;

export function installFirstRelease() {
  device.records = new Map(FIRST_RELEASE);
}

/** What a launched app holds, under the name of the record that it comes from. */
export function contentsOf({ saved, ...app }) {
  const entry = (collection, id) => saved[collection].store.getState().entries.get(id);
  return {
    account: app.useAccount.getState().account,
    frontPage: app.getFrontPage(),
    'library/followed/mostovi': entry('follows', 'mostovi'),
    'library/saved/kros': entry('saves', 'kros'),
    'library/saved/most': entry('saves', 'most'),
    'library/saved/sajam': entry('saves', 'sajam'),
    'lists/category/bih': app.savedRowsOf('category/bih'),
    'lists/latest': app.savedRowsOf('latest'),
    preferences: app.usePreferences.getState(),
    pushes: { ...app.usePushState.getState(), ...app.useRegistration.getState() },
    readMarks: app.useReadMarks.getState(),
    recentQueries: app.useRecentQueries.getState(),
    signInDraft: app.useSignInDraft.getState(),
    unseenNews: app.useUnseenNews.getState(),
  };
}
