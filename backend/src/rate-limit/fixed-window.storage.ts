/** Rate limit counters with constant time for each request and constant memory for each key. */
import type { OnApplicationShutdown } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';

const EVICTION_INTERVAL_MS = 60_000;

interface Counter {
  hitCount: number;
  expiresAt: number;
}

/** The throttler's own storage keeps a timestamp for each hit and scans all on every request. */
export class FixedWindowStorage implements ThrottlerStorage, OnApplicationShutdown {
  private readonly counters = new Map<string, Counter>();
  private readonly evictionTimer = setInterval(
    () => this.evictExpiredCounters(),
    EVICTION_INTERVAL_MS,
  );

  async increment(key: string, windowMs: number, limit: number) {
    const now = Math.floor(performance.now());
    let counter = this.counters.get(key);
    if (!counter || counter.expiresAt <= now) {
      counter = { hitCount: 0, expiresAt: now + windowMs };
      this.counters.set(key, counter);
    }
    counter.hitCount += 1;

    const remainingSeconds = Math.ceil((counter.expiresAt - now) / 1000);
    return {
      totalHits: counter.hitCount,
      isBlocked: counter.hitCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }

  onApplicationShutdown(): void {
    clearInterval(this.evictionTimer);
  }

  private evictExpiredCounters(): void {
    const now = performance.now();
    for (const [key, counter] of this.counters) {
      if (counter.expiresAt <= now) this.counters.delete(key);
    }
  }
}
