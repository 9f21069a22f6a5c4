/** One day of the overlay: hour lines, elapsed time, common free time, and who is busy. */
import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Radii, Sizes } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';
import { DensityBands, MemberLanes } from './BusyShapes';
import {
  listHourMarks,
  listLabelledHours,
  toVerticalSpan,
  toY,
  type GridGeometry,
} from './gridGeometry';

const HATCH_TILE_SIZE = 5;
// The two short strokes complete the diagonal across the tile's corners.
const HATCH_PATH = 'M0 5L5 0M-1 1L1 -1M4 6L6 4';

interface DayPlotProps {
  day: RoomDay;
  geometry: GridGeometry;
  isLastDay: boolean;
  hasLanes: boolean;
  /** Without lanes, this member's own lane is drawn over the density. */
  highlightedMemberId: string | null;
}

function GridLines({ geometry, isLastDay }: Pick<DayPlotProps, 'geometry' | 'isLastDay'>) {
  const { colors } = useTheme();
  const { dayWidth, height, window } = geometry;
  const inset = Sizes.hairline / 2;
  const buildHourLines = (minutes: number[]) =>
    minutes.map((minute) => `M0 ${Math.round(toY(minute, geometry)) + inset}H${dayWidth}`).join('');
  const frame = `M${dayWidth} ${inset}H${inset}V${height - inset}H${dayWidth}`;
  const rightEdge = isLastDay ? `M${dayWidth - inset} 0V${height}` : '';
  return (
    <>
      <Path d={buildHourLines(listHourMarks(window))} stroke={colors.rule} strokeOpacity={0.45} />
      <Path
        d={frame + rightEdge + buildHourLines(listLabelledHours(geometry))}
        stroke={colors.rule}
        fill="none"
      />
    </>
  );
}

export function DayPlot({ day, geometry, isLastDay, hasLanes, highlightedMemberId }: DayPlotProps) {
  const { colors, isNight } = useTheme();
  const hatchId = useId();
  const { dayWidth, height } = geometry;
  const shapeProps = { geometry, hatchFill: `url(#${hatchId})` };
  const lanes = day.lanes.filter(({ member }) => hasLanes || member.id === highlightedMemberId);
  return (
    <Svg width={dayWidth} height={height}>
      <Defs>
        <Pattern
          id={hatchId}
          patternUnits="userSpaceOnUse"
          width={HATCH_TILE_SIZE}
          height={HATCH_TILE_SIZE}
        >
          <Path d={HATCH_PATH} stroke={colors.faded} strokeWidth={0.7} />
        </Pattern>
      </Defs>
      {day.past && (
        <Rect width={dayWidth} height={toY(day.past.endMin, geometry)} fill={colors.wash} />
      )}
      <GridLines geometry={geometry} isLastDay={isLastDay} />
      {day.slots.map((slot) => (
        <Rect
          key={slot.start}
          x={2.5}
          width={dayWidth - 4}
          rx={Radii.mark}
          fill={colors.free}
          // At night the wash alone is too close to the paper.
          stroke={isNight ? colors.freeInk : colors.free}
          strokeOpacity={0.25}
          {...toVerticalSpan(slot, geometry)}
        />
      ))}
      {!hasLanes && <DensityBands day={day} isDimmed={lanes.length > 0} {...shapeProps} />}
      <MemberLanes lanes={lanes} dimsCountedOut={hasLanes} {...shapeProps} />
    </Svg>
  );
}
