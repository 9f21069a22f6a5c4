/** A single connection outside the pool, with no statement timeout. */
import { Client } from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export async function connectToDatabase(url: string): Promise<Client> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also rejects the pending or next query, which reports it.
  client.on('error', () => undefined);
  await client.connect();
  return client;
}
