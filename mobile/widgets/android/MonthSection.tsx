/** This month's calendar: ruled with titles below the tasks, or compact with dots beside them. */
'use no memo';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { Sizes } from '@/constants/Layout';
import type { WidgetPage } from '@/lib/domain/widgets/snapshot';
import { WidgetSizes, type MonthLayout } from './layout';
import { MonthCell } from './MonthCell';
import { WidgetText, type WidgetTheme } from './primitives';

interface MonthSectionProps {
  page: WidgetPage;
  layout: MonthLayout;
  theme: WidgetTheme;
}

export function MonthSection({ page, layout, theme }: MonthSectionProps) {
  const { colors } = theme;
  const isCompact = layout.lineCount === 0;
  const rule = isCompact ? {} : { borderTopWidth: Sizes.hairline, borderColor: colors.rule };
  return (
    <FlexWidget style={isCompact ? styles.besideTasks : styles.belowTasks}>
      <FlexWidget style={styles.weekdays}>
        {page.month.weekdayLabels.map((label, index) => (
          <FlexWidget key={index} style={styles.column}>
            <WidgetText text={label} style={{ fontSize: 10, color: colors.faded }} />
          </FlexWidget>
        ))}
      </FlexWidget>
      {page.month.weeks.map((week, index) => (
        <FlexWidget key={index} style={{ ...styles.week, ...rule }}>
          {week.map((cell) =>
            cell.isInMonth ? (
              <MonthCell
                key={cell.date}
                cell={cell}
                isToday={cell.date === page.date}
                layout={layout}
                theme={theme}
              />
            ) : (
              <FlexWidget key={cell.date} style={styles.column} />
            ),
          )}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

// `flex` is a LinearLayout weight: shares are equal only when the size along the axis is 0.
const styles = {
  belowTasks: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    paddingHorizontal: WidgetSizes.paddingSide,
  },
  besideTasks: {
    width: 0,
    height: 'match_parent',
    flex: 1,
    paddingTop: WidgetSizes.compactMonthTop,
    paddingRight: WidgetSizes.compactMonthPadding,
  },
  weekdays: {
    width: 'match_parent',
    height: WidgetSizes.weekdayRow,
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  week: { width: 'match_parent', height: 0, flex: 1, flexDirection: 'row' },
  column: { width: 0, flex: 1, alignItems: 'center' },
} satisfies Record<string, FlexWidgetStyle>;
