/** The week as seven columns of hours. Pressing a column opens that day at the pressed time. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DaySelection } from '@/components/rooms/day/daySections';
import { AppText, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Sizes, Spacing } from '@/constants/Layout';
import { useFormatDate, useLanguage } from '@/hooks/useFormatDate';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR, type DayKey } from '@/lib/domain/days';
import type { RoomWeek } from '@/lib/domain/rooms/roomWeek';
import { formatSpokenTime } from '@/lib/domain/rooms/timeLabels';
import { DayHeading } from './DayHeading';
import { DayPlot } from './DayPlot';
import {
  buildGridGeometry,
  listLabelledHours,
  toMinute,
  toY,
  type GridGeometry,
} from './gridGeometry';

const AXIS_WIDTH = 34;
const AXIS_LABEL_HEIGHT = 20;
/** On a narrow phone the grid extends this far into each side margin. */
const MAX_OVERHANG = Spacing.lg;

interface WeekGridProps {
  week: RoomWeek;
  hasLanes: boolean;
  highlightedMemberId: string | null;
  onSelectDay: (selection: DaySelection) => void;
}

function HourAxis({ geometry, width }: { geometry: GridGeometry; width: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View aria-hidden style={{ width, height: geometry.height }}>
      {listLabelledHours(geometry).map((minute) => (
        <View key={minute} style={[styles.axisLabel, { top: toY(minute, geometry) }]}>
          <AppText variant="cell" color="faded" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('rooms.grid.hour', {
              time: formatSpokenTime(minute, language),
              hour: minute / MINUTES_PER_HOUR,
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function WeekGrid({ week, hasLanes, highlightedMemberId, onSelectDay }: WeekGridProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Stays undefined when TalkBack or a keyboard activates a column, as there is no touch.
  const pressedMinute = useRef<number>(undefined);

  const axisWidth = AXIS_WIDTH * fontScale;
  const missingWidth = Math.max(0, axisWidth + DAYS_PER_WEEK * Sizes.touch - size.width);
  const overhang = Math.min(MAX_OVERHANG, missingWidth / 2);
  const geometry = buildGridGeometry(week.window, size.width + 2 * overhang - axisWidth);

  function recordTouch(locationY: number): void {
    const headingHeight = size.height - geometry.height;
    pressedMinute.current = toMinute(locationY - headingHeight, geometry);
  }

  function selectDay(date: DayKey): void {
    onSelectDay({ date, minute: pressedMinute.current });
    pressedMinute.current = undefined;
  }

  return (
    <View
      testID="week-grid"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.grid, { minHeight: geometry.height }]}
    >
      {size.width > 0 && (
        <View style={[styles.columns, { marginHorizontal: -overhang }]}>
          <HourAxis geometry={geometry} width={axisWidth} />
          {week.days.map((day, index) => (
            <Touchable
              key={day.date}
              aria-label={t('rooms.grid.openDay', { day: formatDate(day.date, 'weekdayMonthDay') })}
              onPressIn={({ nativeEvent }) => recordTouch(nativeEvent.locationY)}
              onPress={() => selectDay(day.date)}
              // VoiceOver would otherwise simulate a touch at the column's centre.
              onAccessibilityTap={() => onSelectDay({ date: day.date })}
              style={{ width: geometry.dayWidth }}
            >
              <View aria-hidden style={styles.drawing}>
                <DayHeading
                  day={day}
                  dayWidth={geometry.dayWidth}
                  isNarrow={geometry.dayWidth < Sizes.touch * fontScale}
                  hasLanes={hasLanes}
                />
                <DayPlot
                  day={day}
                  geometry={geometry}
                  isLastDay={index === DAYS_PER_WEEK - 1}
                  hasLanes={hasLanes}
                  highlightedMemberId={highlightedMemberId}
                />
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: Spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  // Without this, `locationY` would be relative to whichever shape was touched.
  drawing: { pointerEvents: 'none' },
  axisLabel: {
    position: 'absolute',
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
    marginTop: -AXIS_LABEL_HEIGHT / 2,
  },
});
