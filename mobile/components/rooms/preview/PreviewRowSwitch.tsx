/** One block as the room will get it. The whole row is its switch. */
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchMark } from '@/components/form';
import { AppText, Icon, Rule, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey } from '@/lib/domain/days';
import type { PreviewRow } from '@/lib/domain/rooms/sharePreview';
import { formatBlockTime, formatPendingRecipients } from '@/locales/roomLabels';

const DATE_COLUMN_WIDTH = 62;

interface PreviewRowSwitchProps {
  row: PreviewRow;
  date: DayKey;
  isToday: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Switched on, but not confirmed yet. */
  isPending: boolean;
  onChange: (rowId: string, isShared: boolean) => void;
}

function DateLabel({ date, isToday }: Pick<PreviewRowSwitchProps, 'date' | 'isToday'>) {
  const formatDate = useFormatDate();
  return (
    <>
      <AppText variant="label" color={isToday ? 'accent' : 'ink'}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="hint" color={isToday ? 'accent' : 'faded'}>
        {formatDate(date, 'monthDayShort')}
      </AppText>
    </>
  );
}

function SourceLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.source}>
      <Icon icon={icon} size="inline" color="faded" />
      <AppText variant="hint" color="faded" numberOfLines={2} style={styles.texts}>
        {text}
      </AppText>
    </View>
  );
}

export const PreviewRowSwitch = memo(function PreviewRowSwitch(props: PreviewRowSwitchProps) {
  const { row, date, isToday, isFirstOfDay, isLastOfDay, isPending, onChange } = props;
  const { t, i18n } = useTranslation();
  const formatDate = useFormatDate();
  const { isShared, entryText, block } = row;

  const content = isShared ? (block.title ?? t('rooms.busy')) : t('rooms.preview.notSent');
  const headline = `${formatBlockTime(row, i18n)} · ${content}`;
  const sourceText =
    entryText === null
      ? t('rooms.busyHours.title')
      : t('rooms.preview.onlyYouSee', { text: entryText });
  const source = isShared && block.title !== undefined ? null : sourceText;
  const recipients = isPending && isShared ? formatPendingRecipients(row, t) : null;
  const spokenParts = [formatDate(date, 'weekdayMonthDay'), headline, source, recipients];

  return (
    <View>
      <Touchable
        role="switch"
        aria-checked={isShared}
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onChange(row.id, !isShared)}
        style={styles.row}
      >
        <View style={styles.date}>
          {isFirstOfDay && <DateLabel date={date} isToday={isToday} />}
        </View>
        <View style={styles.texts}>
          <AppText color={isShared ? 'ink' : 'faded'}>{headline}</AppText>
          {source !== null && (
            <SourceLine icon={entryText === null ? Repeat : Lock} text={source} />
          )}
          {recipients !== null && (
            <AppText variant="hint" color="accent">
              {recipients}
            </AppText>
          )}
        </View>
        <SwitchMark isOn={isShared} />
      </Touchable>
      <View style={!isLastOfDay && styles.innerRule}>
        <Rule />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: Sizes.row, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  date: { width: DATE_COLUMN_WIDTH, alignSelf: 'flex-start', gap: 2, paddingTop: 2 },
  texts: { flex: 1, gap: 1, marginRight: Spacing.sm },
  source: { flexDirection: 'row', gap: Spacing.xs },
  innerRule: { marginLeft: DATE_COLUMN_WIDTH },
});
