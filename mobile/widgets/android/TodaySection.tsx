/** The date, the pencil and today's tasks. */
'use no memo';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { IconSizes, Sizes, Spacing } from '@/constants/Layout';
import type { WidgetPage, WidgetTask } from '@/lib/domain/widgets/snapshot';
import { WidgetSizes, type TodayLayout } from './layout';
import {
  buildClickProps,
  WidgetIcon,
  WidgetRibbon,
  WidgetText,
  type WidgetTheme,
} from './primitives';

const TIME_COLUMN_WIDTH = 41;

interface TodaySectionProps {
  page: WidgetPage;
  layout: TodayLayout;
  theme: WidgetTheme;
}

interface TaskRowProps extends Omit<TodaySectionProps, 'page'> {
  task: WidgetTask;
  /** The tasks after this one that have no row. */
  hiddenCount: number;
}

function Header({ page, layout, theme: { colors, fontFamily } }: TodaySectionProps) {
  return (
    <FlexWidget style={{ ...styles.row, height: WidgetSizes.header }}>
      <WidgetRibbon color={colors.accent} />
      <FlexWidget style={{ ...styles.row, width: 0, flex: 1, marginLeft: Spacing.sm }}>
        <WidgetText
          text={layout.isNarrow ? page.shortDateLabel : page.dateLabel}
          style={{ fontFamily, fontSize: layout.isNarrow ? 17 : 21, color: colors.ink }}
        />
        {!layout.isNarrow && (
          <WidgetText
            text={page.weekdayLabel}
            style={{ marginLeft: Spacing.sm, marginTop: 4, fontSize: 12, color: colors.faded }}
          />
        )}
      </FlexWidget>
      <FlexWidget {...buildClickProps(page.composeLink)} style={styles.composeButton}>
        <WidgetIcon name="pen" size={IconSizes.row} color={colors.ink} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TaskRow({ task, hiddenCount, layout, theme: { colors, fontFamily } }: TaskRowProps) {
  const { rowHeight, textScale } = layout;
  const labelSize = 11 * textScale;
  return (
    <FlexWidget style={{ ...styles.ruledRow, height: rowHeight, borderColor: colors.rule }}>
      <FlexWidget style={{ width: TIME_COLUMN_WIDTH * textScale }}>
        {task.done ? (
          <WidgetIcon name="check" size={IconSizes.inline} color={colors.faded} />
        ) : (
          <WidgetText text={task.time} style={{ fontSize: labelSize, color: colors.ink }} />
        )}
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText
          text={task.title}
          style={{
            fontFamily,
            fontSize: 14 * textScale,
            color: task.done ? colors.faded : colors.ink,
          }}
        />
      </FlexWidget>
      {hiddenCount > 0 && (
        <WidgetText
          text={`+${hiddenCount}`}
          style={{ marginLeft: Spacing.xs, fontSize: labelSize, color: colors.faded }}
        />
      )}
    </FlexWidget>
  );
}

function EmptyRow({ page, layout, theme: { colors, fontFamily } }: TodaySectionProps) {
  return (
    <FlexWidget style={{ ...styles.ruledRow, paddingTop: Spacing.xs, borderColor: colors.rule }}>
      <WidgetText
        text={page.emptyText}
        maxLines={layout.rowCount}
        style={{ fontFamily, fontSize: 13 * layout.textScale, color: colors.faded }}
      />
    </FlexWidget>
  );
}

export function TodaySection({ page, layout, theme }: TodaySectionProps) {
  const tasks = page.tasks.slice(0, layout.rowCount);
  const blankRowCount = tasks.length === 0 ? 0 : layout.rowCount - tasks.length;
  return (
    <FlexWidget style={{ width: layout.width, paddingLeft: WidgetSizes.paddingSide }}>
      <Header page={page} layout={layout} theme={theme} />
      <FlexWidget style={{ width: 'match_parent', paddingRight: WidgetSizes.paddingSide }}>
        {tasks.length === 0 && <EmptyRow page={page} layout={layout} theme={theme} />}
        {tasks.map((task, index) => (
          <TaskRow
            key={index}
            task={task}
            hiddenCount={index === tasks.length - 1 ? page.taskCount - tasks.length : 0}
            layout={layout}
            theme={theme}
          />
        ))}
        {Array.from({ length: blankRowCount }, (_, index) => (
          <FlexWidget
            key={index}
            style={{ ...styles.ruledRow, height: layout.rowHeight, borderColor: theme.colors.rule }}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  ruledRow: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: Sizes.hairline,
  },
  composeButton: {
    width: Sizes.touch,
    height: Sizes.touch,
    borderRadius: Sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
} satisfies Record<string, FlexWidgetStyle>;
