import { getBuildSettings } from '../../scripts/buildSettings';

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
