/**
 * Android loads no font at run time. The widgets can read fonts only from `assets/fonts`, so
 * `app.config.ts` embeds them there, where React Native also finds a family by its file name.
 */
import type { Typeface } from '@/schemas/settings';

export const FontFiles: Record<Typeface, Record<string, number>> = {
  serifA: {},
  serifB: {},
  sans: {},
};
