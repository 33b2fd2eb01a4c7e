import {
  getBuildSettings,
  validateReleaseSettings,
} from '../../scripts/buildSettings';

test.each([
  [{}, 'http://localhost:8000'],
  [{ SERVER_URL: '', API_PORT: '8001' }, 'http://localhost:8001'],
  [{ SERVER_URL: 'https://api.example.com' }, 'https://api.example.com'],
])('the environment %j selects the server %s', (environment, expected) => {
  expect(getBuildSettings(environment).serverUrl).toBe(expected);
});

test('rejects a server address without a scheme', () => {
  expect(() => getBuildSettings({ SERVER_URL: 'api.example.com' })).toThrow(
    'SERVER_URL must be an http:// or https:// address',
  );
});

test.each([
  [{}, null],
  [{ SENTRY_DSN: '' }, null],
  [{ SENTRY_DSN: 'https://key@example.com/1' }, 'https://key@example.com/1'],
])('the environment %j selects the DSN %s', (environment, expected) => {
  expect(getBuildSettings(environment).sentryDsn).toBe(expected);
});

test('rejects a DSN without a key', () => {
  expect(() =>
    getBuildSettings({ SENTRY_DSN: 'https://example.com/1' }),
  ).toThrow('SENTRY_DSN must have the form');
});

test.each([
  undefined,
  'http://api.example.com',
  'https://localhost:8000',
  'https://127.0.0.1',
])('a release rejects the server %s', SERVER_URL => {
  expect(() => validateReleaseSettings({ SERVER_URL })).toThrow(
    'A release build needs SERVER_URL',
  );
});

test('a release accepts a public HTTPS server', () => {
  expect(() =>
    validateReleaseSettings({ SERVER_URL: 'https://api.example.com' }),
  ).not.toThrow();
});
