/** Converts between the week grid's minutes and lanes and its pixels. */
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';

/** A room with more members gets one density column a day. */
export const MAX_LANE_COUNT = 6;

const MIN_HOUR_HEIGHT = 15;
const MIN_PLOT_HEIGHT = 195;
const MIN_LABEL_DISTANCE = 32;
const MIN_BAR_HEIGHT = 3;
const DAY_PADDING = 2;
const MAX_LANE_PITCH = 16;
const MIN_BAR_WIDTH = 4;

export interface GridGeometry {
  window: MinuteRange;
  width: number;
  height: number;
  dayWidth: number;
  hourHeight: number;
}

export function buildGridGeometry(window: MinuteRange, width: number): GridGeometry {
  const hourCount = (window.endMin - window.startMin) / MINUTES_PER_HOUR;
  const height = Math.max(MIN_PLOT_HEIGHT, hourCount * MIN_HOUR_HEIGHT);
  return { window, width, height, dayWidth: width / DAYS_PER_WEEK, hourHeight: height / hourCount };
}

export function toY(minute: number, { window, hourHeight }: GridGeometry): number {
  return ((minute - window.startMin) / MINUTES_PER_HOUR) * hourHeight;
}

/** Undefined for a `y` outside the plot. */
export function toMinute(y: number, geometry: GridGeometry): number | undefined {
  const { window, height, hourHeight } = geometry;
  const isInsidePlot = y >= 0 && y < height;
  if (!isInsidePlot) return undefined;
  return window.startMin + Math.floor((y / hourHeight) * MINUTES_PER_HOUR);
}

/** Leaves a hairline between adjacent ranges, and keeps the shortest one visible. */
export function toVerticalSpan({ startMin, endMin }: MinuteRange, geometry: GridGeometry) {
  const top = toY(startMin, geometry);
  const height = Math.max(MIN_BAR_HEIGHT, toY(endMin, geometry) - top - 1);
  return { y: Math.min(top + 0.5, geometry.height - height), height };
}

/** Lanes are centred in their day. `centerX` is measured from the day's left edge. */
export function getLaneMetrics(laneIndex: number, laneCount: number, dayWidth: number) {
  const pitch = Math.min(MAX_LANE_PITCH, (dayWidth - 2 * DAY_PADDING) / laneCount);
  return {
    pitch,
    barWidth: Math.max(MIN_BAR_WIDTH, pitch / 2),
    centerX: dayWidth / 2 + (laneIndex - (laneCount - 1) / 2) * pitch,
  };
}

/** The whole hours within the window, as minutes. */
export function listHourMarks({ startMin, endMin }: MinuteRange): number[] {
  const firstHour = Math.ceil(startMin / MINUTES_PER_HOUR);
  const length = Math.floor(endMin / MINUTES_PER_HOUR) - firstHour + 1;
  return Array.from({ length }, (_, index) => (firstHour + index) * MINUTES_PER_HOUR);
}

/** The first and last whole hours, and those between them that have room for a label. */
export function listLabelledHours({ window, hourHeight }: GridGeometry): number[] {
  const marks = listHourMarks(window);
  const lastIndex = marks.length - 1;
  const step = Math.ceil(MIN_LABEL_DISTANCE / hourHeight);
  return marks.filter(
    (_, index) => index === lastIndex || (index % step === 0 && index + step <= lastIndex),
  );
}
