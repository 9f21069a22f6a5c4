/** A column's day, and each member's initial above their lane. */
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/Layout';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { splitDayKey } from '@/lib/domain/days';
import type { Lane } from '@/lib/domain/rooms/dayLayout';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';
import { getLaneMetrics } from './gridGeometry';

const LETTER_WIDTH = 10;
const ROW_HEIGHT = 11;
const INITIAL_BOX_WIDTH = 24;

interface DayHeadingProps {
  day: RoomDay;
  dayWidth: number;
  /** Puts the day of the month below the weekday. */
  isNarrow: boolean;
  hasLanes: boolean;
}

/** Initials that do not fit side by side alternate between two rows. */
function LaneInitials({ lanes, dayWidth }: { lanes: readonly Lane[]; dayWidth: number }) {
  const { pitch } = getLaneMetrics(0, lanes.length, dayWidth);
  const fitsOneRow = lanes.every(({ member }) => member.initial.length * LETTER_WIDTH <= pitch);
  const rowCount = fitsOneRow ? 1 : 2;
  return (
    <View style={{ height: rowCount * ROW_HEIGHT }}>
      {lanes.map(({ member }, index) => (
        <AppText
          key={member.id}
          variant="cell"
          color="faded"
          allowFontScaling={false}
          style={[
            styles.initial,
            {
              left: getLaneMetrics(index, lanes.length, dayWidth).centerX,
              top: (index % rowCount) * ROW_HEIGHT,
            },
          ]}
        >
          {member.initial}
        </AppText>
      ))}
    </View>
  );
}

export function DayHeading({ day, dayWidth, isNarrow, hasLanes }: DayHeadingProps) {
  const formatDate = useFormatDate();
  const isToday = useToday() === day.date;
  const parts = [formatDate(day.date, 'weekdayShort'), splitDayKey(day.date).dayOfMonth];
  return (
    <View style={styles.heading}>
      <AppText
        variant="tab"
        color={isToday ? 'accent' : 'ink'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.date}
      >
        {parts.join(isNarrow ? '\n' : ' ')}
      </AppText>
      {hasLanes && <LaneInitials lanes={day.lanes} dayWidth={dayWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 3, paddingBottom: 4 },
  date: { textAlign: 'center' },
  initial: {
    position: 'absolute',
    width: INITIAL_BOX_WIDTH,
    marginLeft: -INITIAL_BOX_WIDTH / 2,
    lineHeight: ROW_HEIGHT + 1,
    textAlign: 'center',
  },
});
