import { secureApiUrl } from '../src/device/settings';
import { createSocket } from '../src/services/socket';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://example.com/frostlane/ ', 'https://example.com/frostlane'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://localhost:3000/', 'http://localhost:3000'],
])('the release takes the address %j', (setting, address) => {
  expect(secureApiUrl(setting)).toBe(address);
});

test.each([
  undefined,
  '',
  'api.example.com',
  'https://',
  'http://api.example.com',
  'http://192.168.1.20:3000',
  'http://localhost.example.com',
  'http://localhost:80@example.com',
])('the release refuses the address %j', (setting) => {
  expect(() => secureApiUrl(setting)).toThrow(/^EXPO_PUBLIC_API_URL must be/);
});

test('the socket follows an address that has a path', () => {
  const { nsp, io } = createSocket('https://example.com/frostlane', 'token');
  expect([io.uri, io.opts.path, nsp]).toEqual(['https://example.com', '/frostlane/socket.io', '/']);
});
