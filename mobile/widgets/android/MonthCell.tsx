/** One day of the widget's calendar. */
'use no memo';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { Radii } from '@/constants/Layout';
import type { WidgetCell } from '@/lib/domain/widgets/snapshot';
import { WidgetSizes, type MonthLayout } from './layout';
import { buildClickProps, WidgetText, type WidgetTheme } from './primitives';

const DAY_NUMBER_FONT_RATIO = 0.62;
const LINE_FONT_SIZE = 10;
const COUNT_CHARACTER_WIDTH = 5.5;

interface MonthCellProps {
  cell: WidgetCell;
  isToday: boolean;
  layout: MonthLayout;
  theme: WidgetTheme;
}

function DayNumber({ cell, isToday, layout, theme: { colors, fontFamily } }: MonthCellProps) {
  const size = layout.dayNumberSize;
  const plainColor = cell.holidayName === '' ? colors.ink : colors.faded;
  // A compact cell has no line for the holiday's name.
  const isMarkedHoliday = cell.holidayName !== '' && layout.lineCount === 0;
  return (
    <FlexWidget
      style={{
        ...styles.centered,
        width: size,
        height: size,
        borderRadius: size / 2,
        ...(isMarkedHoliday && { backgroundColor: colors.wash }),
        ...(isToday && { backgroundColor: colors.accent }),
      }}
    >
      <WidgetText
        text={String(cell.dayOfMonth)}
        style={{
          fontFamily,
          fontSize: size * DAY_NUMBER_FONT_RATIO,
          color: isToday ? colors.onAccent : plainColor,
        }}
      />
    </FlexWidget>
  );
}

function CompactCell(props: MonthCellProps) {
  const { cell, isToday, theme } = props;
  const dotColor = cell.entries.every((entry) => entry.done)
    ? theme.colors.faded
    : theme.colors.ink;
  return (
    <FlexWidget {...buildClickProps(cell.link)} style={{ ...styles.cell, ...styles.centered }}>
      <DayNumber {...props} />
      <FlexWidget
        style={{
          ...styles.dot,
          ...(cell.entryCount > 0 && !isToday && { backgroundColor: dotColor }),
        }}
      />
    </FlexWidget>
  );
}

/** The number is centred, unless `+n` needs more room than that leaves beside it. */
function NumberRow({ hiddenCount, ...props }: MonthCellProps & { hiddenCount: number }) {
  const countLabel = hiddenCount > 0 ? `+${hiddenCount}` : '';
  const freeWidth = props.layout.cellWidth - props.layout.dayNumberSize;
  const indent = Math.min(freeWidth / 2, freeWidth - countLabel.length * COUNT_CHARACTER_WIDTH);
  return (
    <FlexWidget style={{ ...styles.numberRow, paddingLeft: Math.max(0, indent) }}>
      <DayNumber {...props} />
      {hiddenCount > 0 && (
        <WidgetText text={countLabel} style={{ fontSize: 8, color: props.theme.colors.faded }} />
      )}
    </FlexWidget>
  );
}

function TitledCell(props: MonthCellProps) {
  const { cell, layout } = props;
  const { colors } = props.theme;
  // With a `lineCount` of 1, an entry takes precedence over the holiday.
  const showsHoliday = cell.holidayName !== '' && (layout.lineCount > 1 || cell.entryCount === 0);
  const entries = cell.entries.slice(0, showsHoliday ? layout.lineCount - 1 : layout.lineCount);
  return (
    <FlexWidget {...buildClickProps(cell.link)} style={styles.cell}>
      <NumberRow {...props} hiddenCount={cell.entryCount - entries.length} />
      {showsHoliday && (
        <WidgetText
          text={cell.holidayName}
          style={{
            ...styles.holiday,
            fontSize: LINE_FONT_SIZE,
            color: colors.faded,
            backgroundColor: colors.wash,
          }}
        />
      )}
      {entries.map(({ title, done }, index) => (
        <WidgetText
          key={index}
          text={title}
          style={{
            ...styles.title,
            fontSize: LINE_FONT_SIZE,
            color: done ? colors.faded : colors.ink,
          }}
        />
      ))}
    </FlexWidget>
  );
}

export function MonthCell(props: MonthCellProps) {
  return props.layout.lineCount === 0 ? <CompactCell {...props} /> : <TitledCell {...props} />;
}

const { cellGap, cellLine, dot } = WidgetSizes;

const styles = {
  cell: { width: 0, height: 'match_parent', flex: 1, alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  numberRow: {
    width: 'match_parent',
    paddingTop: cellGap,
    flexDirection: 'row',
    alignItems: 'center',
  },
  dot: { width: dot, height: dot, borderRadius: dot / 2 },
  title: { height: cellLine, paddingHorizontal: 1 },
  holiday: { height: cellLine, paddingHorizontal: 3, borderRadius: Radii.mark },
} satisfies Record<string, FlexWidgetStyle>;
