/** Who is busy on a day, with the pressed hour first. A partner room shows the titles in full. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { AppText, Rule, RuledRow, SectionLabel, Sheet } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useToday } from '@/hooks/useClock';
import { useFormatDate, useLanguage } from '@/hooks/useFormatDate';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { DayItemRow } from './DayItemRow';
import { listDaySections, type DaySection } from './daySections';

interface DaySheetProps {
  day: RoomDay;
  minute: number | undefined;
  onClose: () => void;
}

export function DaySheet({ day, minute, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const language = useLanguage();
  const hasPassed = day.date < useToday();
  const sections = listDaySections(day, minute);

  function renderHeading({ hour, items }: DaySection) {
    const dayTitle = t(sections.length > 1 ? 'rooms.day.otherTimes' : 'rooms.day.wholeDay');
    return (
      <View>
        <SectionLabel>{hour ? formatTimeRange(hour, language) : dayTitle}</SectionLabel>
        <Rule />
        {items.length === 0 && (
          <RuledRow>
            <AppText color="faded">
              {t(hasPassed ? 'rooms.day.passed' : 'rooms.day.nobodyBusy')}
            </AppText>
          </RuledRow>
        )}
      </View>
    );
  }

  return (
    <Sheet title={formatDate(day.date, 'weekdayMonthDay')} isScrollable={false} onClose={onClose}>
      <FlatList
        data={sections.flatMap((section) => [section, ...section.items])}
        renderItem={({ item }) =>
          'items' in item ? renderHeading(item) : <DayItemRow item={item} />
        }
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.side, paddingBottom: Spacing.side },
});
