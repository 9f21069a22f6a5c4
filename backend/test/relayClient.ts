/** The room routes as supertest requests. */
import request, { type Test } from 'supertest';
import {
  createEnvelope,
  getMemberPath,
  getRoomPath,
  getUploadHeaders,
  type Member,
} from './members';

interface Relay {
  url: string;
}

export function getRoom({ url }: Relay, roomId: string): Test {
  return request(url).get(getRoomPath(roomId));
}

export function putBlob({ url }: Relay, member: Member, envelope = createEnvelope()): Test {
  return request(url).put(getMemberPath(member)).set(getUploadHeaders(member)).send(envelope);
}

export function deleteBlob({ url }: Relay, member: Member): Test {
  return request(url).delete(getMemberPath(member)).auth(member.token, { type: 'bearer' });
}

export async function joinMembers(relay: Relay, members: Member[]): Promise<void> {
  for (const member of members) await putBlob(relay, member).expect(204);
}

/** The bytes that the relay serves for `member`, if any. */
export async function fetchEnvelope(relay: Relay, member: Member): Promise<Buffer | undefined> {
  const response = await getRoom(relay, member.roomId);
  if (response.status === 404) return undefined;
  if (response.status !== 200) throw new Error(`The fetch was answered with ${response.status}`);
  const { blobs } = response.body as { blobs: { memberId: string; ciphertext: string }[] };
  const blob = blobs.find(({ memberId }) => memberId === member.memberId);
  return blob && Buffer.from(blob.ciphertext, 'base64');
}

export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
