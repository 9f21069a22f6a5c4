/** The Android widget's layout at every size that a launcher can give it. */
import fc from 'fast-check';
import { planLayout, WidgetSizes } from './layout';

test.each([
  { cells: '2 × 2', width: 152, height: 180, direction: 'column', lineCount: undefined },
  { cells: '4 × 1', width: 320, height: 110, direction: 'column', lineCount: undefined },
  { cells: '4 × 2', width: 320, height: 180, direction: 'row', lineCount: 0 },
  { cells: '4 × 4', width: 320, height: 390, direction: 'column', lineCount: 1 },
  { cells: '5 × 5', width: 380, height: 600, direction: 'column', lineCount: 3 },
])('arranges $cells cells', ({ width, height, direction, lineCount }) => {
  const layout = planLayout({ width, height, fontScale: 1 }, 4, 5);

  expect([layout.direction, layout.month?.lineCount]).toEqual([direction, lineCount]);
});

test('enlarges the tasks with the system font, up to 1.3 times', () => {
  const { today } = planLayout({ width: 152, height: 180, fontScale: 2 }, 9, 5);

  expect(today).toMatchObject({ textScale: 1.3, rowCount: 3 });
});

test('never plans content taller than the widget', () => {
  const { paddingTop, paddingBottom, header, weekdayRow, cellLine, dot } = WidgetSizes;
  const frames = fc.record({
    width: fc.integer({ min: 110, max: 800 }),
    height: fc.integer({ min: 110, max: 900 }),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  });

  fc.assert(
    fc.property(
      frames,
      fc.nat(30),
      fc.integer({ min: 4, max: 6 }),
      (frame, taskCount, weekCount) => {
        const { direction, today, month } = planLayout(frame, taskCount, weekCount);
        const todayHeight = header + today.rowCount * today.rowHeight;
        const monthHeight = month
          ? weekdayRow + weekCount * (month.dayNumberSize + dot + month.lineCount * cellLine)
          : 0;
        const contentHeight =
          direction === 'row' ? Math.max(todayHeight, monthHeight) : todayHeight + monthHeight;

        expect(paddingTop + contentHeight + paddingBottom).toBeLessThanOrEqual(frame.height);
      },
    ),
    { seed: 6, numRuns: 1000 },
  );
});
