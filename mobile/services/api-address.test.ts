import { resolveApiAddress } from './api-address';

const onPhone = (configured, release = true) => resolveApiAddress({ configured, pageOrigin: null, release });
const inBrowser = (configured) =>
  resolveApiAddress({ configured, pageOrigin: 'http://192.168.1.5:8080', release: true });

test('a release build takes only HTTPS', () => {
  expect(onPhone(' https://api.example.org/ ')).toBe('https://api.example.org');
  for (const address of ['http://api.example.org', 'http://localhost:8080', 'api.example.org']) {
    expect(() => onPhone(address)).toThrow('must be an HTTPS address');
  }
  expect(() => onPhone(undefined)).toThrow('EXPO_PUBLIC_API_URL was not set');
});

test('a development build may use plain HTTP', () => {
  expect(onPhone('http://192.168.1.5:8080', false)).toBe('http://192.168.1.5:8080');
});

test('a browser may also use its own origin and loopback', () => {
  expect(inBrowser('')).toBe('http://192.168.1.5:8080');
  expect(inBrowser('http://127.0.0.1:3000')).toBe('http://127.0.0.1:3000');
  expect(() => inBrowser('http://localhost.example.org')).toThrow('must be an HTTPS address');
  expect(() => inBrowser('ws://localhost:3000')).toThrow('must be an HTTPS address');
});
