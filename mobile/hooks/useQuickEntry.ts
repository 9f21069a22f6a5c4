/** The state of the quick-entry line: its text, how it reads, and saving it. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { toDayKey, type DayKey } from '@/lib/domain/days';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { isLineTooLong, parseLine } from '@/lib/domain/line';
import { toEntryDraft } from '@/lib/domain/lineDraft';
import { countCharacters } from '@/lib/domain/text';
import { formatDayAndTime } from '@/locales/dayLabels';
import { useCurrentMinute } from './useClock';
import { usePlatform } from './usePlatform';
import { useToast } from './useToast';

interface LineState {
  text: string;
  /** The guessed start that the owner flipped. The flip lapses when the line names another time. */
  flippedStartMin: number | null;
  isExcluded: boolean;
  hasSaveFailed: boolean;
}

const EMPTY_LINE: LineState = {
  text: '',
  flippedStartMin: null,
  isExcluded: false,
  hasSaveFailed: false,
};

/** Null for a line that cannot be saved: blank or too long. */
function readLine(
  { text, flippedStartMin, isExcluded }: LineState,
  now: number,
  defaultDate: DayKey,
) {
  if (isLineTooLong(text)) return null;
  const guess = parseLine(text, now, { defaultDate });
  if (guess.title === '') return null;
  const isFlipped = guess.isMeridiemGuessed && guess.startMin === flippedStartMin;
  const parsed = isFlipped ? parseLine(text, now, { defaultDate, flipMeridiem: true }) : guess;
  return { draft: toEntryDraft(parsed, isExcluded), guess, isFlipped };
}

/** `pageDate` is the day on screen, which a line with no date goes to. */
export function useQuickEntry(pageDate: DayKey) {
  const { t, i18n } = useTranslation();
  const { entries } = useServices();
  const { clock, logger } = usePlatform();
  const { showUndoToast } = useToast();
  const now = useCurrentMinute();
  const [line, setLine] = useState(EMPTY_LINE);
  // The native field clears asynchronously. Until then a second Enter, or the input method
  // committing its last syllable, reports the submitted text again.
  const textBeingSaved = useRef<string | null>(null);

  const reading = readLine(line, now, pageDate);
  const updateLine = (patch: Partial<LineState>) =>
    setLine((current) => ({ ...current, ...patch }));

  function setText(text: string): void {
    if (text !== textBeingSaved.current) updateLine({ text, hasSaveFailed: false });
  }

  /** `text` comes from the submit event, which includes a syllable that is still being composed. */
  async function submitLine(text: string): Promise<void> {
    const draft = readLine({ ...line, text }, clock.now(), pageDate)?.draft;
    if (!draft || text === textBeingSaved.current) return;
    textBeingSaved.current = text;
    setLine(EMPTY_LINE);
    try {
      const { entry } = await entries.saveEntry({ draft });
      if (entry.date === pageDate) return;
      const when = formatDayAndTime(entry, toDayKey(now), i18n);
      showUndoToast(t('entries.line.savedElsewhere', { when }), () =>
        entries.deleteEntries([entry.id]),
      );
    } catch (error) {
      logger.logError('save a line', error);
      setLine((typedSince) => ({
        ...line,
        text: `${text} ${typedSince.text}`.trim(),
        hasSaveFailed: true,
      }));
    } finally {
      textBeingSaved.current = null;
    }
  }

  function getErrorMessage(): string | undefined {
    if (line.hasSaveFailed) return t('entries.line.saveFailed');
    if (!isLineTooLong(line.text)) return undefined;
    return t('entries.line.tooLong', {
      limit: MAX_LINE_LENGTH,
      length: countCharacters(line.text),
    });
  }

  return {
    text: line.text,
    draft: reading?.draft,
    canFlipMeridiem: reading?.guess.isMeridiemGuessed ?? false,
    errorMessage: getErrorMessage(),
    setText,
    submitLine,
    clearLine: () => setLine(EMPTY_LINE),
    setExcluded: (isExcluded: boolean) => updateLine({ isExcluded }),
    flipMeridiem: () =>
      updateLine({ flippedStartMin: reading?.isFlipped ? null : reading?.guess.startMin }),
  };
}
