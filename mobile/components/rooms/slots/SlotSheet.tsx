/** A chosen slot, which can be narrowed, then added as an entry or copied for a chat. */
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, Button, Sheet } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useCopyText } from '@/hooks/rooms/useTextTransfer';
import { useOpenNewEntry } from '@/hooks/useEntryActions';
import { useFormatDate, useLanguage } from '@/hooks/useFormatDate';
import { useToast } from '@/hooks/useToast';
import { DEFAULT_ALARM_OFFSET } from '@/lib/domain/entries';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { formatEntryTime } from '@/locales/formats';
import { formatChatLine } from '@/locales/roomLabels';
import { formatAttendance } from './attendanceLabel';
import { RangeSteppers } from './RangeSteppers';
import type { SlotChoice } from './slotGroups';

interface SlotSheetProps extends SlotChoice {
  roomName: string;
  onClose: () => void;
}

export function SlotSheet({ slot, attendance, roomName, onClose }: SlotSheetProps) {
  const { t, i18n } = useTranslation();
  const { showToast } = useToast();
  const openNewEntry = useOpenNewEntry();
  const copyText = useCopyText();
  const [range, setRange] = useState({ startMin: slot.startMin, endMin: slot.endMin });
  const day = useFormatDate()(slot.date, 'weekdayMonthDay');
  const time = formatTimeRange(range, useLanguage());
  const conflictLines = slot.conflicts.map(
    (entry) => `${formatEntryTime(entry, t)} · ${entry.text}`,
  );

  const copyAction = {
    label: t('rooms.slots.copy'),
    onPress: () => copyText(formatChatLine({ date: slot.date, ...range }, roomName, i18n)),
  };

  function addEntry(): void {
    onClose();
    openNewEntry({
      draft: {
        text: roomName,
        date: slot.date,
        ...range,
        alarmOffsetMin: DEFAULT_ALARM_OFFSET,
        done: false,
        excludedFromShare: false,
      },
      // The new entry takes the slot off the list, so this is the last chance to copy it.
      onSaved: () => showToast(t('rooms.slots.added'), copyAction),
    });
  }

  function copySlot(): void {
    onClose();
    copyAction.onPress();
  }

  const footer = (
    <>
      <Button icon={CalendarPlus} label={t('rooms.slots.add')} onPress={addEntry} />
      <Button variant="secondary" icon={Copy} label={copyAction.label} onPress={copySlot} />
    </>
  );

  return (
    <Sheet title={day} footer={footer} onClose={onClose}>
      <View style={styles.summary}>
        <AppText variant="title">{time}</AppText>
        <View style={styles.attendance}>
          {attendance.freeMembers.map((member) => (
            <MemberAvatar key={member.id} member={member} />
          ))}
          <AppText variant="label" color="freeInk" style={styles.attendanceText}>
            {formatAttendance(attendance, t)}
          </AppText>
        </View>
        {conflictLines.length > 0 && (
          <Notice
            icon={CircleAlert}
            message={[t('rooms.slots.conflict'), ...conflictLines].join('\n')}
          />
        )}
      </View>
      <RangeSteppers range={range} bounds={slot} onChange={setRange} />
      <AppText variant="note" color="faded" style={styles.hint}>
        {t('rooms.slots.chatHint')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: Spacing.md, marginBottom: Spacing.lg },
  attendance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
  hint: { marginTop: Spacing.md },
  attendanceText: { flexShrink: 1, marginLeft: Spacing.xs },
});
