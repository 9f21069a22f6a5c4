/** The two ways to draw busy and unknown time: a lane for each member, or one column of density. */
import { G, Rect } from 'react-native-svg';
import { Radii } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useMemberColor } from '@/hooks/rooms/useMemberColor';
import type { Lane } from '@/lib/domain/rooms/dayLayout';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';
import { getLaneMetrics, toVerticalSpan, toY, type GridGeometry } from './gridGeometry';

const DIMMED_OPACITY = 0.25;
const MIN_DENSITY_OPACITY = 0.08;
const DENSITY_OPACITY_RANGE = 0.67;

interface ShapeProps {
  geometry: GridGeometry;
  hatchFill: string;
}

interface MemberLanesProps extends ShapeProps {
  lanes: readonly Lane[];
  dimsCountedOut: boolean;
}

interface DensityBandsProps extends ShapeProps {
  day: RoomDay;
  isDimmed: boolean;
}

export function MemberLanes({ lanes, dimsCountedOut, geometry, hatchFill }: MemberLanesProps) {
  const getMemberColor = useMemberColor();
  return lanes.map(({ member, bars, unknown }, index) => {
    const { pitch, barWidth, centerX } = getLaneMetrics(index, lanes.length, geometry.dayWidth);
    const hatchWidth = (pitch + barWidth) / 2;
    return (
      <G key={member.id} opacity={dimsCountedOut && !member.isCounted ? DIMMED_OPACITY : 1}>
        {unknown && (
          <Rect
            testID="unknown-time"
            x={centerX - hatchWidth / 2}
            width={hatchWidth}
            fill={hatchFill}
            {...toVerticalSpan(unknown, geometry)}
          />
        )}
        {bars.map((bar) => (
          <Rect
            key={bar.startMin}
            testID="busy-bar"
            x={centerX - barWidth / 2}
            width={barWidth}
            rx={Radii.lane}
            fill={getMemberColor(member)}
            {...toVerticalSpan(bar, geometry)}
          />
        ))}
      </G>
    );
  });
}

export function DensityBands({ day, isDimmed, geometry, hatchFill }: DensityBandsProps) {
  const { colors } = useTheme();
  const countedCount = day.lanes.filter(({ member }) => member.isCounted).length;
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      {day.bands.map(({ startMin, endMin, busyMembers, unknownMembers }) => {
        // Whole pixels, so that no seam shows between adjacent bands.
        const y = Math.round(toY(startMin, geometry));
        const height = Math.round(toY(endMin, geometry)) - y;
        const bounds = { x: 2, y, width: geometry.dayWidth - 3, height };
        const busyShare = busyMembers.length / countedCount;
        return (
          <G key={startMin}>
            {busyMembers.length > 0 && (
              <Rect
                fill={colors.ink}
                fillOpacity={MIN_DENSITY_OPACITY + DENSITY_OPACITY_RANGE * busyShare}
                {...bounds}
              />
            )}
            {unknownMembers.length > 0 && <Rect fill={hatchFill} {...bounds} />}
          </G>
        );
      })}
    </G>
  );
}
