import { resolveServerUrl } from '@/lib/server-url';

it('reaches the API on the bundler host in development', () => {
  expect(resolveServerUrl(undefined, 'laptop.local:8081')).toBe('http://laptop.local:8000');
});

it('prefers the configured URL to the bundler host', () => {
  expect(resolveServerUrl('http://localhost:9000', 'laptop:8081')).toBe('http://localhost:9000');
});

it('accepts an https URL in a release build', () => {
  expect(resolveServerUrl('https://api.example.com')).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])('rejects %s in a release build', (url) => {
  expect(() => resolveServerUrl(url)).toThrow('must start with https://');
});
