/** A room's ETag depends only on its live blobs, so all instances agree and expiry changes it. */
import { hash } from 'node:crypto';

/** `blobs` must be in member id order. */
export function computeEtag(blobs: { digest: Buffer }[]): string {
  return `"${hash('sha256', Buffer.concat(blobs.map(({ digest }) => digest)), 'base64url')}"`;
}

/**
 * Weak comparison, as in RFC 9110 section 13.1.2. Express's `request.fresh` is unsuitable: it is
 * false under `Cache-Control: no-cache`, which `fetch` adds to every conditional request.
 */
export function matchesEtag(ifNoneMatch: string, etag: string): boolean {
  return ifNoneMatch.split(',').some((value) => ['*', etag, `W/${etag}`].includes(value.trim()));
}
