/** The times that suit everyone, or failing that, the times that suit all but one. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayRow } from '@/components/rooms/day/DayRow';
import { AppText, Chip, Icon, Rule } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useFormatDate, useLanguage } from '@/hooks/useFormatDate';
import type { RoomWeek, SlotView } from '@/lib/domain/rooms/roomWeek';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { formatAttendance } from './attendanceLabel';
import {
  listDaysWithoutSlots,
  listSlotGroups,
  type SlotChoice,
  type SlotGroup,
} from './slotGroups';

interface SlotListProps {
  week: RoomWeek;
  onChoose: (choice: SlotChoice) => void;
}

function hasConflict({ conflicts }: SlotView): boolean {
  return conflicts.length > 0;
}

function SlotGroupSection({ week, group, onChoose }: SlotListProps & { group: SlotGroup }) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const language = useLanguage();
  const { attendance, days } = group;
  const title = formatAttendance(attendance, t);
  const emptyDays = listDaysWithoutSlots(week).map((date) => formatDate(date, 'weekdayShort'));

  function renderSlot(slot: SlotView) {
    const time = formatTimeRange(slot, language);
    const spokenParts = [formatDate(slot.date, 'weekdayMonthDay'), time];
    if (hasConflict(slot)) spokenParts.push(t('rooms.slots.conflict'));
    return (
      <Chip
        key={slot.start}
        variant={week.hasSlots ? 'free' : 'outlined'}
        icon={hasConflict(slot) ? CircleAlert : undefined}
        label={time}
        accessibleName={spokenParts.join(', ')}
        onPress={() => onChoose({ slot, attendance })}
      />
    );
  }

  return (
    <View role="group" aria-label={title}>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="label"
          color={week.hasSlots ? 'freeInk' : 'ink'}
          style={styles.shrinkable}
        >
          {title}
        </AppText>
        {week.hasSlots && emptyDays.length > 0 && (
          <AppText variant="note" color="faded" style={styles.shrinkable}>
            {t('rooms.slots.noneOn', { days: emptyDays.join(', ') })}
          </AppText>
        )}
      </View>
      <Rule />
      {days.map(({ date, slots }) => (
        <DayRow key={date} date={date} contentStyle={styles.slots}>
          {slots.map(renderSlot)}
        </DayRow>
      ))}
    </View>
  );
}

export function SlotList({ week, onChoose }: SlotListProps) {
  const { t } = useTranslation();
  const groups = listSlotGroups(week);
  const isAnyoneCounted = week.members.some(({ isCounted }) => isCounted);
  const slots = groups.flatMap(({ days }) => days).flatMap((day) => day.slots);
  return (
    <View>
      {!week.hasSlots && (
        <View style={styles.empty}>
          <AppText role="heading" variant="entry">
            {t('rooms.slots.none')}
          </AppText>
          <AppText variant="note" color="faded">
            {t(isAnyoneCounted ? 'rooms.slots.noneAdvice' : 'rooms.slots.nobodyCounted')}
          </AppText>
        </View>
      )}
      {groups.map((group) => (
        <SlotGroupSection key={group.id} week={week} group={group} onChoose={onChoose} />
      ))}
      {slots.some(hasConflict) && (
        <View style={styles.legend}>
          <Icon icon={CircleAlert} size="inline" color="faded" />
          <AppText variant="hint" color="faded" style={styles.shrinkable}>
            {t('rooms.slots.conflict')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.md,
    marginTop: Spacing.lg,
    marginBottom: Spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  slots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: 3.5 },
  empty: { gap: 2, marginTop: Spacing.xl, marginBottom: Spacing.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: Spacing.md },
});
