export const FIRESTORE = /\/v1\/projects\//;
const BACKEND = /\/(v1\/projects|demo-vrelo|\w+\.googleapis\.com)\//;

/** The ways in which a request goes wrong, as handlers for `page.route`. */
export const FAULTS = {
  lost: (route) => route.abort(),
  refusing: (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  silent: () => undefined,
};

/** The app itself still loads, as it does on a phone. */
export const cutOffBackend = (page, fault = 'lost') => page.route(BACKEND, FAULTS[fault]);

export const reachBackend = (page) => page.unroute(BACKEND);
