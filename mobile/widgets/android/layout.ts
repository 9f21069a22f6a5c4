/** Decides what fits in an Android widget, which can be resized to any number of cells. Units: dp. */
import { MAX_COMPACT_FONT_SCALE, Sizes, Spacing } from '@/constants/Layout';
import { DAYS_PER_WEEK } from '@/lib/domain/days';
import { MAX_CELL_LINE_COUNT } from '@/lib/domain/widgets/snapshot';

export const WidgetSizes = {
  paddingTop: 6,
  paddingBottom: 10,
  paddingSide: Spacing.lg,
  compactMonthTop: 6,
  compactMonthPadding: 10,
  header: Sizes.touch,
  taskRow: 26,
  weekdayRow: 22,
  dayNumber: 20,
  cellGap: 2,
  cellLine: 14,
  dot: 3,
} as const;

const { header, weekdayRow, dayNumber, cellLine } = WidgetSizes;

const MIN_WIDTH_WITH_MONTH = 250;
const MIN_WIDTH_WITH_LONG_DATE = 290;
/** The tasks' share of the width when the month stands beside them. */
const TASKS_WIDTH_RATIO = 0.54;
const MIN_STACKED_ROW_COUNT = 2;
const MAX_STACKED_ROW_COUNT = 4;

const NUMBER_ROW_HEIGHT = Sizes.hairline + WidgetSizes.cellGap + dayNumber;
const MIN_TITLED_WEEK_HEIGHT = NUMBER_ROW_HEIGHT + cellLine;
const MIN_COMPACT_WEEK_HEIGHT = 17;
/** The arrangement is chosen for the tallest month, so that it does not change with the month. */
const MAX_WEEK_COUNT = 6;

export interface WidgetFrame {
  width: number;
  height: number;
  /** The system's font scale. */
  fontScale: number;
}

export interface TodayLayout {
  width: number;
  rowCount: number;
  rowHeight: number;
  textScale: number;
  isNarrow: boolean;
}

export interface MonthLayout {
  cellWidth: number;
  dayNumberSize: number;
  /** Lines of text in a cell. With 0, a dot marks a day that has entries. */
  lineCount: number;
}

interface WidgetLayout {
  direction: 'row' | 'column';
  today: TodayLayout;
  month: MonthLayout | null;
}

interface Constraints {
  width: number;
  innerHeight: number;
  minRowHeight: number;
  textScale: number;
  taskCount: number;
  weekCount: number;
}

function countFitting(available: number, itemSize: number, maxCount = Infinity): number {
  return Math.max(1, Math.min(Math.floor(available / itemSize), maxCount));
}

/** The rows fill `rowsHeight`. */
function planToday(width: number, rowsHeight: number, constraints: Constraints): TodayLayout {
  const rowCount = countFitting(rowsHeight, constraints.minRowHeight);
  return {
    width,
    rowCount,
    rowHeight: Math.floor(rowsHeight / rowCount),
    textScale: constraints.textScale,
    isNarrow: width < MIN_WIDTH_WITH_LONG_DATE,
  };
}

/** The month, with titles, below the tasks; null when it does not fit. */
function planStacked(constraints: Constraints): WidgetLayout | null {
  const { width, innerHeight, minRowHeight, taskCount, weekCount } = constraints;
  const sharedHeight = innerHeight - header - weekdayRow;
  const minHeight = MIN_STACKED_ROW_COUNT * minRowHeight + MAX_WEEK_COUNT * MIN_TITLED_WEEK_HEIGHT;
  if (width < MIN_WIDTH_WITH_MONTH || sharedHeight < minHeight) return null;

  const maxRowsHeight = sharedHeight - weekCount * MIN_TITLED_WEEK_HEIGHT;
  const maxRowCount = Math.min(taskCount, MAX_STACKED_ROW_COUNT);
  const rowsHeight = countFitting(maxRowsHeight, minRowHeight, maxRowCount) * minRowHeight;
  const linesHeight = (sharedHeight - rowsHeight) / weekCount - NUMBER_ROW_HEIGHT;
  return {
    direction: 'column',
    today: planToday(width, rowsHeight, constraints),
    month: {
      cellWidth: (width - 2 * WidgetSizes.paddingSide) / DAYS_PER_WEEK,
      dayNumberSize: dayNumber,
      lineCount: countFitting(linesHeight, cellLine, MAX_CELL_LINE_COUNT),
    },
  };
}

/** The month, with dots, beside the tasks; null when it does not fit. */
function planSideBySide(constraints: Constraints): WidgetLayout | null {
  const { width, innerHeight, weekCount } = constraints;
  const weeksHeight = innerHeight - WidgetSizes.compactMonthTop - weekdayRow;
  const minHeight = MAX_WEEK_COUNT * MIN_COMPACT_WEEK_HEIGHT;
  if (width < MIN_WIDTH_WITH_MONTH || weeksHeight < minHeight) return null;

  const todayWidth = Math.round(width * TASKS_WIDTH_RATIO);
  const cellWidth = (width - todayWidth - WidgetSizes.compactMonthPadding) / DAYS_PER_WEEK;
  const maxNumberHeight = weeksHeight / weekCount - WidgetSizes.dot;
  return {
    direction: 'row',
    today: planToday(todayWidth, innerHeight - header, constraints),
    month: {
      cellWidth,
      dayNumberSize: Math.floor(Math.min(dayNumber, cellWidth, maxNumberHeight)),
      lineCount: 0,
    },
  };
}

function planTasksOnly(constraints: Constraints): WidgetLayout {
  const today = planToday(constraints.width, constraints.innerHeight - header, constraints);
  return { direction: 'column', today, month: null };
}

export function planLayout(frame: WidgetFrame, taskCount: number, weekCount: number): WidgetLayout {
  const textScale = Math.min(frame.fontScale, MAX_COMPACT_FONT_SCALE);
  const constraints = {
    width: frame.width,
    innerHeight: frame.height - WidgetSizes.paddingTop - WidgetSizes.paddingBottom,
    minRowHeight: Math.ceil(WidgetSizes.taskRow * textScale),
    textScale,
    taskCount,
    weekCount,
  };
  return planStacked(constraints) ?? planSideBySide(constraints) ?? planTasksOnly(constraints);
}
