/** Where clients find things in Firestore. Server-only paths stay in the backend. */
export const PATHS = {
  articles: 'articles',
  sources: 'sources',
  topics: 'topics',
  frontPage: 'public/frontPage',
  changeList: 'public/changeList',
  users: 'users',
  pushes: 'pushes',
  digests: 'digests',
  editors: 'editors',
  sourceSetups: 'sourceSetups',
  lastIngestion: 'reports/lastIngestion',
} as const;

export const FUNCTIONS_REGION = 'europe-west3';
