/** Keeps each membership's room key and member secret in the secure store, by member id. */
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';
import { listPendingLeaves } from '@/lib/db/pendingLeaveStore';
import { listRooms } from '@/lib/db/roomStore';
import type { ServiceContext } from '@/lib/services/context';

const KEY_PREFIX = 'galpi.rooms.';

export interface Credentials {
  roomKey: Uint8Array;
  memberSecret: Uint8Array;
}

function getStorageKey(name: keyof Credentials, memberId: string): string {
  return `${KEY_PREFIX}${name}.${memberId}`;
}

export function createCredentialStore({ database, secrets }: ServiceContext) {
  // Keeps `removeUnusedSecrets` from running between a secret's write and its room's commit.
  const lock = new Mutex();

  async function findSecret(name: keyof Credentials, memberId: string): Promise<Uint8Array | null> {
    const hex = await secrets.getSecret(getStorageKey(name, memberId));
    return hex === null ? null : hexToBytes(hex);
  }

  async function findCredentials(memberId: string): Promise<Credentials | null> {
    const roomKey = await findSecret('roomKey', memberId);
    const memberSecret = await findSecret('memberSecret', memberId);
    return roomKey && memberSecret ? { roomKey, memberSecret } : null;
  }

  /** Stores the secrets before `commitRoom` runs, so that no room is ever without them. */
  function saveCredentials(
    memberId: string,
    { roomKey, memberSecret }: Credentials,
    commitRoom: () => Promise<void>,
  ): Promise<void> {
    return lock.runExclusive(async () => {
      await secrets.setSecret(getStorageKey('roomKey', memberId), bytesToHex(roomKey));
      await secrets.setSecret(getStorageKey('memberSecret', memberId), bytesToHex(memberSecret));
      await commitRoom();
    });
  }

  function listUsedKeys(): Promise<string[]> {
    return database.read(async (session) => {
      const rooms = await listRooms(session);
      const leaves = await listPendingLeaves(session);
      return [
        ...rooms.map(({ memberId }) => getStorageKey('roomKey', memberId)),
        ...[...rooms, ...leaves].map(({ memberId }) => getStorageKey('memberSecret', memberId)),
      ];
    });
  }

  /** Removes every secret that no room and no pending leave needs. */
  function removeUnusedSecrets(): Promise<void> {
    return lock.runExclusive(async () => {
      const usedKeys = await listUsedKeys();
      for (const key of await secrets.listSecretKeys()) {
        if (key.startsWith(KEY_PREFIX) && !usedKeys.includes(key)) await secrets.removeSecret(key);
      }
    });
  }

  return { findSecret, findCredentials, saveCredentials, removeUnusedSecrets };
}

export type CredentialStore = ReturnType<typeof createCredentialStore>;
