/** The text of a summary or retrospective. Each message is a key under `summary.errors`. */
import { z } from 'zod';
import { countCharacters } from '@/lib/domain/text';

export const MAX_DIARY_TEXT_LENGTH = 10_000;

export const diaryTextSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .min(1, 'textRequired')
  .refine((text) => countCharacters(text) <= MAX_DIARY_TEXT_LENGTH, 'textTooLong');

export type DiaryTextError = 'textRequired' | 'textTooLong';
