/** Which relay addresses a build accepts. */
import { parseRelayUrl } from './relayUrl';

test.each([
  ['https://relay.example.com', 'https://relay.example.com'],
  [' https://example.com/galpi/\n', 'https://example.com/galpi/'],
  ['http://relay.example.com', null],
  ['relay.example.com', null],
  ['', null],
  [undefined, null],
])('a release build reads %j as %j', (value, expected) => {
  expect(parseRelayUrl(value, { isDevelopment: false })).toBe(expected);
});

test('a development build accepts plain HTTP', () => {
  const url = 'http://localhost:3000';
  expect(parseRelayUrl(url, { isDevelopment: true })).toBe(url);
});
