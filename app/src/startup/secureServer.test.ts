import {requireSecureServer} from './secureServer';

test('only a release build insists on TLS', () => {
  expect(() => requireSecureServer('http://radio.example.com', true)).toThrow('https://');
  expect(() => requireSecureServer('https://radio.example.com', true)).not.toThrow();
  expect(() => requireSecureServer('http://192.168.1.20:8080', false)).not.toThrow();
});
