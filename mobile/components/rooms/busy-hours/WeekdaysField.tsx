/** Chooses the weekdays on which the usual busy hours start. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form';
import { AppText, Rule, SectionLabel, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import { DAYS_PER_WEEK, getWeekday } from '@/lib/domain/days';
import type { WeeklyPattern } from '@/lib/domain/rooms/busyHours';
import { REFERENCE_WEEK } from '@/locales/roomLabels';

export function WeekdaysField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const { field, fieldState } = useController<WeeklyPattern, 'weekdays'>({ name: 'weekdays' });
  const checkedStyle = { backgroundColor: colors.ink, borderColor: colors.ink };

  function setWeekdayChecked(weekday: number, isChecked: boolean): void {
    const otherWeekdays = field.value.filter((other) => other !== weekday);
    field.onChange(isChecked ? [...otherWeekdays, weekday].sort() : otherWeekdays);
  }

  return (
    <View>
      <SectionLabel>{t('rooms.busyHours.days')}</SectionLabel>
      <View role="group" aria-label={t('rooms.busyHours.days')} style={styles.days}>
        {REFERENCE_WEEK.map((day) => {
          const isChecked = field.value.includes(getWeekday(day));
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatDate(day, 'weekday')}
              aria-checked={isChecked}
              onPress={() => setWeekdayChecked(getWeekday(day), !isChecked)}
              style={styles.touchArea}
            >
              <View
                style={[styles.circle, { borderColor: colors.rule }, isChecked && checkedStyle]}
              >
                <AppText
                  variant="label"
                  color={isChecked ? 'paper' : 'faded'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {formatDate(day, 'weekdayShort')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error && t('rooms.errors.weekdayRequired')} />
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the row extends into the side margins, to keep each touch area whole.
  days: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * Sizes.touch,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: Spacing.md,
  },
  touchArea: { width: Sizes.touch, height: Sizes.touch, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill,
    borderWidth: Sizes.hairline,
  },
});
