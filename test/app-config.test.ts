import type { ExpoConfig } from 'expo/config';

function loadConfig(apiUrl?: string): ExpoConfig {
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: apiUrl });
  jest.resetModules();
  return jest.requireActual('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

it('has no API address unless API_URL gives one', () => {
  expect(loadConfig().extra?.apiUrl).toBeUndefined();
});

it('opens links to an HTTPS server on iOS', () => {
  const config = loadConfig('https://kwispel.example.com');

  expect(config.ios?.associatedDomains).toContain('applinks:kwispel.example.com');
});

it('opens share and sign-in links to an HTTPS server on Android', () => {
  const config = loadConfig('https://kwispel.example.com');

  expect(config.android?.intentFilters?.[0]?.data).toEqual([
    { scheme: 'https', host: 'kwispel.example.com', pathPrefix: '/p/' },
    { scheme: 'https', host: 'kwispel.example.com', path: '/sign-in' },
  ]);
});

it('claims no links of a development server', () => {
  const config = loadConfig('http://localhost:8000');

  expect([config.ios?.associatedDomains, config.android?.intentFilters]).toEqual([[], []]);
});
