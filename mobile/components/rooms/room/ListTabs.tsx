/** Switches the list under a partner room's week between free times and titled plans. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

const LIST_TABS = ['freeTimes', 'plans'] as const;
export type ListTab = (typeof LIST_TABS)[number];

interface ListTabsProps {
  value: ListTab;
  onChange: (tab: ListTab) => void;
}

export function ListTabs({ value, onChange }: ListTabsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {LIST_TABS.map((tab) => {
        const isSelected = tab === value;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab)}
            style={[styles.tab, { borderBottomColor: isSelected ? colors.ink : colors.rule }]}
          >
            <AppText
              variant={isSelected ? 'button' : 'body'}
              color={isSelected ? 'ink' : 'faded'}
              style={styles.label}
            >
              {t(`rooms.tabs.${tab}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: Spacing.md },
  tab: {
    flex: 1,
    minHeight: Sizes.touch,
    justifyContent: 'center',
    borderBottomWidth: Sizes.hairline,
  },
  label: { textAlign: 'center' },
});
