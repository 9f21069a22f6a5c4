/** Reads and changes what a test cannot reach over HTTP. */
import type { Member } from './members';
import { queryDatabase } from './testDatabase';

/** Moves the member's last write into the past by a PostgreSQL `interval`. */
export async function backdateRow(url: string, member: Member, interval: string): Promise<void> {
  await queryDatabase(
    url,
    `update room_members set expires_at = expires_at - $2::interval
     where member_id = decode($1, 'hex')`,
    [member.memberId, interval],
  );
}

export function expireRow(url: string, member: Member): Promise<void> {
  return backdateRow(url, member, `${35 * 24} hours`);
}

export async function listStoredMemberIds(url: string): Promise<string[]> {
  const rows = await queryDatabase<{ id: string }>(
    url,
    `select encode(member_id, 'hex') as id from room_members`,
  );
  return rows.map(({ id }) => id);
}

/** Counts the relay's connections whose `pg_stat_activity` row meets the SQL `condition`. */
export async function countRelayConnections(url: string, condition = 'true'): Promise<number> {
  const rows = await queryDatabase(
    url,
    `select pid from pg_stat_activity
     where datname = current_database() and application_name = 'galpi-relay' and ${condition}`,
  );
  return rows.length;
}

export function countBlockedConnections(url: string): Promise<number> {
  return countRelayConnections(url, `wait_event_type = 'Lock'`);
}

export async function terminateRelayConnections(url: string): Promise<void> {
  await queryDatabase(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'galpi-relay'`,
  );
}
