// The real Sentry SDK, with `fetch` replaced: nothing here opens a connection.
jest.unmock('@sentry/react-native');

const NAME = 'Zbigniew';
const DSN = 'http://key@127.0.0.1/1';

// The SDK starts intervals that it never stops, and they would keep Jest running.
const { setInterval } = globalThis;
globalThis.setInterval = (...args) => setInterval(...args).unref();

function started(dsn, fetch) {
  jest.resetModules();
  globalThis.fetch = fetch;
  const reports = require('@/services/crashReports');
  reports.startCrashReports(dsn);
  return reports;
}

function errorNamingAPlayer() {
  const error = new TypeError(`No score for ${NAME}`, { cause: new Error(`${NAME} 21–15 at Riverside`) });
  error.stack = `TypeError: No score for\n    at ${NAME} (address at /Riverside/${NAME}:21:15)\n    at save (address at index.android.bundle:1:4242)`;
  return Object.assign(error, { player: NAME });
}

const settled = () => require('@sentry/react-native').flush();
const accepting = () => jest.fn(async () => ({ status: 200, headers: { get: () => null } }));

test('what Sentry would send holds no name from a message, the console or a tapped label', async () => {
  const fetch = accepting();
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const { reportError } = started(DSN, fetch);
  const Sentry = require('@sentry/react-native');
  console.log(`Saving ${NAME}`);
  Sentry.addBreadcrumb({ category: 'touch', message: `Touch event within element: ${NAME}` });
  Sentry.captureMessage(NAME);
  reportError(errorNamingAPlayer());
  reportError(NAME);
  reportError({ [NAME]: NAME });
  await settled();

  const sent = fetch.mock.calls.map(([, request]) => String(request.body));
  expect(sent).toHaveLength(3);
  expect(sent.join()).toMatch(/"type":"TypeError".*"colno":424\d/);
  expect(sent.join()).not.toMatch(new RegExp(`${NAME}|Riverside|21–15|breadcrumbs":`));
});

test('a report that cannot be delivered is dropped', async () => {
  const fetch = jest.fn(async () => Promise.reject(new TypeError('Network request failed')));
  started(DSN, fetch).reportError(errorNamingAPlayer());
  await settled();
  await settled();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('without a DSN nothing is sent', async () => {
  const fetch = accepting();
  started(undefined, fetch).reportError(errorNamingAPlayer());
  await settled();
  expect(fetch).not.toHaveBeenCalled();
});
