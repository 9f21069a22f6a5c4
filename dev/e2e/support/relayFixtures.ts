/** Playwright's `test`, with phones that talk to the real relay on its own PostgreSQL database. */
import type { Request } from '@playwright/test';
import { openEnvelope } from '@/lib/domain/rooms/envelope';
import { deriveRoomId } from '@/lib/domain/rooms/keys';
import { requireInvite } from '@/test/roomBuilders';
import { startRelayProcess, type RelayProcess } from '@backend/test/relayProcess';
import { expect, test as phoneTest } from './fixtures';
import type { Phone, PhoneOptions } from './Phone';
import { arrangeMembership, arrangeRoom, type SharedRoom } from './roomSteps';

export interface RelayPhone extends Phone {
  /** Every request that the phone has made to anything but the app's own server. */
  requests: Request[];
}

interface Fixtures {
  launchRelayPhone: (options?: PhoneOptions) => Promise<RelayPhone>;
  /** Mina and Jun in the friend room "Book club". Both have no entries and are on Today. */
  bookClub: SharedRoom & { mina: RelayPhone; jun: RelayPhone };
}

export const test = phoneTest.extend<Fixtures, { relay: RelayProcess }>({
  relay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use, { project }) => {
      const relay = await startRelayProcess({ CORS_ORIGINS: project.use.baseURL ?? '' });
      await use(relay);
      await relay.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  async launchRelayPhone({ launchPhone, relay, baseURL }, use) {
    await use(async (options) => {
      const phone = await launchPhone({ ...options, system: { relayUrl: relay.url } });
      const requests: Request[] = [];
      phone.page.context().on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) requests.push(request);
      });
      return Object.assign(phone, { requests });
    });
  },

  async bookClub({ launchRelayPhone }, use) {
    const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
    const room = await arrangeRoom(mina);
    await arrangeMembership(jun, room.code, 'Jun');
    await use({ ...room, mina, jun });
  },
});

export { expect };

/** The JSON of the phone's latest upload, read without a schema that could strip a key. */
export function decryptLastUpload({ requests }: RelayPhone, code: string): unknown {
  const invite = requireInvite(code);
  const roomId = deriveRoomId(invite);
  const upload = requests.findLast(
    (each) => each.method() === 'PUT' && each.url().includes(roomId),
  );
  const envelope = upload?.postDataBuffer();
  const memberId = upload?.url().split('/').at(-1);
  if (!envelope || !memberId) return null;
  const plaintext = openEnvelope(new Uint8Array(envelope), { ...invite, roomId, memberId });
  if (!plaintext) throw new Error('The upload failed authentication');
  return JSON.parse(new TextDecoder().decode(plaintext));
}

/**
 * Makes the phone's next upload fail before it reaches the relay. `deliver` sends that upload
 * late, and resolves with the relay's status.
 */
export async function interceptNextUpload({ page }: Phone) {
  const pattern = '**/v1/rooms/*/members/*';
  await page.route(pattern, (route) => route.abort(), { times: 1 });
  const intercepted = page.waitForRequest(pattern);
  const deliver = async () => (await page.request.fetch(await intercepted)).status();
  return { intercepted, deliver };
}
