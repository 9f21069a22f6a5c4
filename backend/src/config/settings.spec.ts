/** Parsing of the settings, and the messages of a failed start. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://galpi:password@127.0.0.1:5432/galpi';

describe('parseSettings', () => {
  it('requires only DATABASE_URL', () => {
    expect(parseSettings({ DATABASE_URL, UNRELATED: 'value' })).toEqual({
      DATABASE_URL,
      PORT: 3000,
      HOST: '127.0.0.1',
      RATE_LIMIT_PER_MINUTE: 600,
      TRUST_PROXY: 0,
      CORS_ORIGINS: [],
    });
  });

  it.each([
    DATABASE_URL,
    'postgresql://galpi@db.example.com/galpi?sslmode=verify-full',
    'postgres:///galpi?host=/var/run/postgresql',
    'postgres://galpi:password@/galpi?host=/var/run/postgresql',
  ])('accepts DATABASE_URL=%s', (url) => {
    expect(parseSettings({ DATABASE_URL: url }).DATABASE_URL).toBe(url);
  });

  it.each([
    ['PORT', ' 8080\r', 8080],
    ['PORT', '', 3000],
    ['HOST', '::', '::'],
    ['HOST', 'localhost', 'localhost'],
    ['TRUST_PROXY', '2', 2],
    [
      'CORS_ORIGINS',
      'https://a.example, http://localhost:8081,',
      ['https://a.example', 'http://localhost:8081'],
    ],
    ['CORS_ORIGINS', 'https://A.example:443/', ['https://a.example']],
  ])('reads %s=%j', (name, value, expected) => {
    expect(parseSettings({ DATABASE_URL, [name]: value })[name]).toEqual(expected);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/galpi'],
    ['DATABASE_URL', 'postgres://127.0.0.1:port/galpi'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['PORT', '80.5'],
    ['HOST', 'http://localhost'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['RATE_LIMIT_PER_MINUTE', '1,000'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '-1'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://*.example'],
    ['CORS_ORIGINS', 'localhost:8081'],
    ['CORS_ORIGINS', 'https://a.example/app'],
  ])('refuses %s=%j by name', (name, value) => {
    expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
  });
});

describe('a failed start', () => {
  it('prints one line for each wrong setting, with no value and no stack trace', async () => {
    const error = await startRelayInstance('password', { PORT: 'http' }).catch((cause) => cause);
    expect(error.message.trim().split('\n')).toEqual([
      'Server exited with code 1:',
      'The relay did not start:',
      'DATABASE_URL must be set to a PostgreSQL URL, such as postgres://user:password@127.0.0.1:5432/galpi',
      'PORT must be an integer from 0 to 65535',
    ]);
  });

  it('reports a port that is in use', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const relay = startRelayProcess({ PORT: String(server.address().port) });
    await expect(relay.finally(() => server.close())).rejects.toThrow(/code 1:.*already in use/s);
  });
});
