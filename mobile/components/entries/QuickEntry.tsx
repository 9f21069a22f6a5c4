/** The line on which an entry is typed, with the chip that shows how it reads. */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { DiscardDialog } from '@/components/feedback';
import { FieldError, PlainInput } from '@/components/form';
import { ShareToggle } from '@/components/rooms/ShareToggle';
import { Icon, Rule, RuledRow, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOpenNewEntry } from '@/hooks/useEntryActions';
import { useQuickEntry } from '@/hooks/useQuickEntry';
import type { DayKey } from '@/lib/domain/days';
import { ReadingChips } from './ReadingChips';

export interface QuickEntryHandle {
  /** Focuses the line, first replacing its text when `text` is given. */
  focus(text?: string): void;
}

interface QuickEntryProps {
  date: DayKey;
  /** Asks before the screen closes on an unsaved line. A tab stays mounted, and keeps its line. */
  hasDiscardGuard?: boolean;
  ref?: Ref<QuickEntryHandle>;
}

export function QuickEntry({ date, hasDiscardGuard = false, ref }: QuickEntryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openNewEntry = useOpenNewEntry();
  const line = useQuickEntry(date);
  const guard = useDiscardGuard(hasDiscardGuard && line.text.trim() !== '');
  const inputRef = useRef<TextInput>(null);
  const { draft } = line;

  function focusInput(text?: string): void {
    if (text !== undefined) line.setText(text);
    inputRef.current?.focus();
  }

  function submitAndKeepFocus(): void {
    void line.submitLine(line.text);
    focusInput();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View testID="quick-entry">
      <View style={styles.line}>
        <Icon icon={PenLine} color={line.text ? 'ink' : 'faded'} />
        <PlainInput
          ref={inputRef}
          label={t('entries.line.label')}
          placeholder={t('entries.line.placeholder')}
          value={line.text}
          onChangeText={line.setText}
          onSubmitEditing={(event) => void line.submitLine(event.nativeEvent.text)}
          blurOnSubmit={false}
          enterKeyHint="done"
          autoComplete="off"
          style={styles.input}
        />
        {draft && (
          <Touchable
            aria-label={t('entries.line.submit')}
            onPress={submitAndKeepFocus}
            style={styles.submit}
          >
            <View style={[styles.submitCircle, { backgroundColor: colors.accent }]}>
              <Icon icon={ArrowUp} color="onAccent" />
            </View>
          </Touchable>
        )}
      </View>
      <Rule color={line.text ? 'ink' : 'faded'} />
      <FieldError message={line.errorMessage} />
      {draft && (
        <RuledRow style={styles.reading}>
          <ReadingChips
            draft={draft}
            onOpen={() => openNewEntry({ draft, onSaved: line.clearLine })}
            onFlipMeridiem={line.canFlipMeridiem ? line.flipMeridiem : undefined}
          />
          <ShareToggle draft={draft} onExcludedChange={line.setExcluded} />
        </RuledRow>
      )}
      <DiscardDialog guard={guard} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: Sizes.row, flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, marginLeft: Spacing.md + 2 },
  submit: {
    width: Sizes.touch,
    height: Sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  submitCircle: {
    width: Sizes.chip,
    height: Sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill,
  },
  reading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
    rowGap: 0,
    paddingVertical: Spacing.xs,
  },
});
