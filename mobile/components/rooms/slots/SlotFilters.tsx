/** The minimum length of a slot and the hours in which to look for one. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/form';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useFormatDate';
import { SLOT_LENGTHS, type SlotPreferences } from '@/lib/domain/rooms/room';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { HoursSheet } from './HoursSheet';

interface SlotFiltersProps {
  preferences: SlotPreferences;
  onChange: (patch: Partial<SlotPreferences>) => void;
}

export function SlotFilters({ preferences, onChange }: SlotFiltersProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hours = formatTimeRange(preferences.window, useLanguage());
  return (
    <View style={styles.filters}>
      <View style={styles.lengths}>
        <SegmentedControl
          label={t('rooms.filters.length')}
          options={SLOT_LENGTHS.map((value) => ({
            value,
            label: t(`rooms.filters.lengths.${value}`),
          }))}
          value={preferences.minLengthMin}
          onChange={(minLengthMin) => onChange({ minLengthMin })}
        />
      </View>
      <Touchable
        aria-label={`${t('rooms.filters.hours')}: ${hours}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.hours, { backgroundColor: colors.sheet, borderColor: colors.rule }]}
      >
        <Icon icon={Clock} size="inline" color="faded" />
        <AppText variant="label" style={styles.hoursText}>
          {hours}
        </AppText>
        <Icon icon={ChevronDown} size="inline" color="faded" />
      </Touchable>
      {isSheetOpen && (
        <HoursSheet
          initialWindow={preferences.window}
          onChange={(window) => onChange({ window })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: Spacing.lg },
  lengths: { flexGrow: 3, flexBasis: 142 },
  hours: {
    minHeight: Sizes.touch,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
    borderRadius: Radii.control,
    borderWidth: Sizes.hairline,
  },
  hoursText: { flexShrink: 1 },
});
