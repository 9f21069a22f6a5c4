/** The clock, randomness, locale, haptics and log of the phone. */
import { getRandomValues, randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import type { Clock, DeviceLocale, Haptics, Logger, RandomSource } from '@/lib/ports/device';

export const systemClock: Clock = { now: () => Date.now() };

export const secureRandom: RandomSource = {
  // Unlike `getRandomBytes`, `getRandomValues` never falls back to Math.random.
  generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  generateId: randomUUID,
};

export const deviceLocale: DeviceLocale = {
  getLanguage() {
    const preferredCodes = getLocales().map((locale) => locale.languageCode);
    return preferredCodes.find((code) => code === 'ko' || code === 'en') ?? 'en';
  },
  getRegion: () => getLocales()[0].regionCode,
  // expo-localization numbers Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
};

export const deviceHaptics: Haptics = {
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const consoleLogger: Logger = {
  // Only the name and message: an error object can carry a request with its headers and body.
  logError: (operation, error) => console.warn(`Failed to ${operation}: ${String(error)}`),
};
