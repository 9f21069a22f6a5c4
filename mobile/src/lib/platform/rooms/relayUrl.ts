/** Validates the relay address that a build was given. */
import { z } from 'zod';

/** Null for a missing or invalid address. Plain HTTP would expose the member secret. */
export function parseRelayUrl(value: unknown, build: { isDevelopment: boolean }): string | null {
  const protocol = build.isDevelopment ? /^https?$/ : /^https$/;
  return z.url({ protocol }).safeParse(value).data ?? null;
}
