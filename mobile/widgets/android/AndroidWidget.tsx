/** The Android widget. The library calls components as plain functions: no hooks, no fragments. */
'use no memo';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { Radii, Spacing } from '@/constants/Layout';
import { Tones } from '@/constants/Tones';
import { FontFamilies } from '@/constants/Type';
import type { WidgetNotice, WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import { planLayout, WidgetSizes, type WidgetFrame } from './layout';
import { MonthSection } from './MonthSection';
import { buildClickProps, WidgetRibbon, WidgetText, type WidgetTheme } from './primitives';
import { TodaySection } from './TodaySection';

interface AndroidWidgetProps {
  snapshot: WidgetSnapshot;
  frame: WidgetFrame;
}

function buildRootStyle({ colors }: WidgetTheme): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    paddingTop: WidgetSizes.paddingTop,
    paddingBottom: WidgetSizes.paddingBottom,
    borderRadius: Radii.sheet,
    backgroundColor: colors.paper,
  };
}

function Notice({ notice, theme }: { notice: WidgetNotice; theme: WidgetTheme }) {
  const { colors, fontFamily } = theme;
  return (
    <FlexWidget
      {...buildClickProps({ url: notice.url, accessibilityLabel: notice.text })}
      style={{
        ...buildRootStyle(theme),
        paddingHorizontal: WidgetSizes.paddingSide,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <WidgetRibbon color={colors.accent} />
      <WidgetText
        text={notice.text}
        maxLines={3}
        style={{
          marginTop: Spacing.sm,
          fontFamily,
          fontSize: 15,
          textAlign: 'center',
          color: colors.ink,
        }}
      />
    </FlexWidget>
  );
}

export function AndroidWidget({ snapshot, frame }: AndroidWidgetProps) {
  const [page] = snapshot.pages;
  const theme = {
    colors: Tones[snapshot.paperTone],
    fontFamily: FontFamilies[snapshot.typeface].regular,
  };
  if (!page) return <Notice notice={snapshot.notice} theme={theme} />;

  const { direction, today, month } = planLayout(frame, page.taskCount, page.month.weeks.length);
  return (
    <FlexWidget
      {...buildClickProps(page.dayLink)}
      style={{ ...buildRootStyle(theme), flexDirection: direction }}
    >
      <TodaySection page={page} layout={today} theme={theme} />
      {month && <MonthSection page={page} layout={month} theme={theme} />}
    </FlexWidget>
  );
}
