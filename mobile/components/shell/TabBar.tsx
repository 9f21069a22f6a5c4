/** The four tabs at the foot of the page. */
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

const TABS = [
  { routeName: 'index', labelKey: 'today', icon: Bookmark },
  { routeName: 'calendar', labelKey: 'calendar', icon: Calendar },
  { routeName: 'records', labelKey: 'records', icon: BookOpen },
  { routeName: 'settings', labelKey: 'settings', icon: Settings2 },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.paper,
    borderTopColor: colors.rule,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'faded';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size="bar" color={color} />
            <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t(`common.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: Spacing.md, borderTopWidth: Sizes.hairline },
  tab: {
    flex: 1,
    height: Sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
  },
});
