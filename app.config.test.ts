const originalEnvironment = { ...process.env };

function loadConfig(environment: Record<string, string>): void {
  Object.assign(process.env, environment);
  jest.isolateModules(() => jest.requireActual('./app.config'));
}

afterEach(() => {
  process.env = { ...originalEnvironment };
});

it.each(['', 'http://api.example.com'])('refuses a release with the API address "%s"', (url) => {
  expect(() => loadConfig({ APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: url })).toThrow('https');
});

it('accepts a release with an https API address', () => {
  const environment = { APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

  expect(() => loadConfig(environment)).not.toThrow();
});

it('accepts a development build without an API address', () => {
  expect(() => loadConfig({ APP_VARIANT: '', EXPO_PUBLIC_API_URL: '' })).not.toThrow();
});
