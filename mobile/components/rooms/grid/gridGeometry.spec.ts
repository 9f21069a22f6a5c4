import fc from 'fast-check';
import {
  buildGridGeometry,
  getLaneMetrics,
  listLabelledHours,
  MAX_LANE_COUNT,
  toMinute,
  toVerticalSpan,
  toY,
} from './gridGeometry';

const DEFAULT_GEOMETRY = buildGridGeometry({ startMin: 540, endMin: 1320 }, 308);
const NARROWEST_DAY_WIDTH = 37;

const geometries = fc
  .uniqueArray(fc.integer({ min: 0, max: 48 }), { minLength: 2, maxLength: 2 })
  .map((steps) => ({ startMin: Math.min(...steps) * 30, endMin: Math.max(...steps) * 30 }))
  .map((window) => buildGridGeometry(window, 308));

it('labels every third hour of the default window, and its end', () => {
  expect(listLabelledHours(DEFAULT_GEOMETRY)).toEqual([540, 720, 900, 1080, 1320]);
});

it('gives any window at least one label, and no two that touch', () => {
  fc.assert(
    fc.property(geometries, (geometry) => {
      const positions = listLabelledHours(geometry).map((minute) => toY(minute, geometry));
      const distances = positions.slice(1).map((y, index) => y - positions[index]);

      expect(positions.length).toBeGreaterThan(0);
      expect(Math.min(...distances)).toBeGreaterThan(20);
    }),
    { seed: 1 },
  );
});

it('reads a touch as the minute that is drawn there', () => {
  expect(toMinute(toY(17 * 60 + 30, DEFAULT_GEOMETRY), DEFAULT_GEOMETRY)).toBe(17 * 60 + 30);
});

it.each([-1, DEFAULT_GEOMETRY.height, NaN])('reads no minute at y = %d', (y) => {
  expect(toMinute(y, DEFAULT_GEOMETRY)).toBeUndefined();
});

it('keeps a block in the window’s last minute visible and inside the plot', () => {
  const span = toVerticalSpan({ startMin: 1319, endMin: 1320 }, DEFAULT_GEOMETRY);

  expect(span).toEqual({ y: DEFAULT_GEOMETRY.height - 3, height: 3 });
});

it('keeps six lanes apart and inside their day on the narrowest phone', () => {
  const [first, second] = [0, 1].map((index) =>
    getLaneMetrics(index, MAX_LANE_COUNT, NARROWEST_DAY_WIDTH),
  );

  expect(first.centerX - first.barWidth / 2).toBeGreaterThan(1);
  expect(second.centerX - first.centerX - first.barWidth).toBeGreaterThan(1);
});
