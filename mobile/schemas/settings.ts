/** The non-secret settings. */
import { z } from 'zod';

export const PAPER_TONES = ['cream', 'sepia', 'grey', 'night'] as const;
export const TYPEFACES = ['serifA', 'serifB', 'sans'] as const;
const AI_PROVIDERS = ['none', 'gemini', 'claude'] as const;

/** A missing or invalid field falls back on its own, so it cannot reset the other fields. */
export const settingsSchema = z.object({
  paperTone: z.enum(PAPER_TONES).catch('cream'),
  typeface: z.enum(TYPEFACES).catch('serifA'),
  summaryHour: z.int().min(0).max(23).catch(21),
  aiProvider: z.enum(AI_PROVIDERS).catch('none'),
  /** An ISO 3166-1 code, `none`, or `auto` for the phone's region. */
  holidayCountry: z
    .string()
    .regex(/^([A-Z]{2}|none|auto)$/)
    .catch('auto'),
  lastExportAt: z.int().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PaperTone = Settings['paperTone'];
export type Typeface = Settings['typeface'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
