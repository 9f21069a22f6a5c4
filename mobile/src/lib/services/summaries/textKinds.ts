/** How a day summary and a retrospective differ. `createTextService` holds what they share. */
import type { ChangeTopic } from '@/lib/db/changes';
import { retrospectiveTextStore, type StoredRetrospective } from '@/lib/db/retrospectiveStore';
import { summaryTextStore, type StoredSummary } from '@/lib/db/summaryStore';
import type { TextStore } from '@/lib/db/textStore';
import { getMonthRange, type DayRange } from '@/lib/domain/days';
import type { Language } from '@/lib/domain/language';
import { computeMonthStats } from '@/lib/domain/retrospective/monthStats';
import {
  hashSources,
  type DiaryText,
  type PeriodRecords,
  type SourceChange,
} from '@/lib/domain/summary/diaryText';
import {
  compareImportedRetrospective,
  compareImportedSummary,
} from '@/lib/domain/summary/importedText';
import { buildDayPrompt, buildMonthPrompt, type Prompt } from '@/lib/domain/summary/prompt';
import type { ServiceContext } from '@/lib/services/context';
import { buildDayTemplate, buildMonthTemplate } from './templates';

/** A `period` is a day key or a month key. */
export interface TextKind<Text extends DiaryText> {
  topic: ChangeTopic;
  store: TextStore<Text>;
  getRange(period: string): DayRange;
  buildTemplate(period: string, records: PeriodRecords): Text;
  buildPrompt(records: PeriodRecords, language: Language): Prompt;
  /** Compares by the fields that a backup holds, for a text with no `sourceHashes`. */
  compareImported(text: Text, records: PeriodRecords): SourceChange;
}

function buildTemplateFields(text: string, records: PeriodRecords, createdAt: number): DiaryText {
  const sourceHashes = hashSources(records);
  return { text, source: 'template', editedByUser: false, createdAt, sourceHashes };
}

export function createDayKind({ i18n, platform }: ServiceContext): TextKind<StoredSummary> {
  return {
    topic: 'summaries',
    store: summaryTextStore,
    getRange: (date) => ({ from: date, to: date }),
    buildTemplate: (date, records) => ({
      ...buildTemplateFields(buildDayTemplate(records, i18n), records, platform.clock.now()),
      date,
      usedEntryIds: records.doneEntries.map((entry) => entry.id),
      usedPhotoIds: records.photos.map((photo) => photo.id),
    }),
    buildPrompt: buildDayPrompt,
    compareImported: compareImportedSummary,
  };
}

export function createMonthKind({ i18n, platform }: ServiceContext): TextKind<StoredRetrospective> {
  return {
    topic: 'retrospectives',
    store: retrospectiveTextStore,
    getRange: getMonthRange,
    buildTemplate: (month, records) => ({
      ...buildTemplateFields(
        buildMonthTemplate(month, records, i18n),
        records,
        platform.clock.now(),
      ),
      id: platform.random.generateId(),
      month,
      stats: computeMonthStats(records),
    }),
    buildPrompt: buildMonthPrompt,
    compareImported: compareImportedRetrospective,
  };
}
