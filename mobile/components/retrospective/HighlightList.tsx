/** The month's occasions, each opening its day, and then its routines with a tally of each. */
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import { splitDayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { selectHighlights, type TitleGroup } from '@/lib/domain/retrospective/highlights';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';
import { TallyMarks } from './TallyMarks';

function OccasionRow({ entry: { date, text } }: { entry: Entry }) {
  const formatDate = useFormatDate();
  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayMonthDay')}, ${text}`}
      onPress={() => router.navigate(`/day/${date}`)}
      style={styles.occasion}
    >
      <View style={styles.date}>
        <AppText variant="title" color="accent" style={styles.dayOfMonth}>
          {splitDayKey(date).dayOfMonth}
        </AppText>
        <AppText variant="tab" color="faded">
          {formatDate(date, 'weekdayShort')}
        </AppText>
      </View>
      <AppText variant="entry" numberOfLines={2} style={styles.title}>
        {text}
      </AppText>
      <Icon icon={Check} size="inline" color="faded" />
    </Touchable>
  );
}

function RoutineRow({ routine: { firstEntry, count } }: { routine: TitleGroup }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.routine}>
      <AppText variant="entry" numberOfLines={2} style={styles.title}>
        {firstEntry.text}
      </AppText>
      <TallyMarks count={count} />
      <AppText variant="label" color="faded" style={styles.timesDone}>
        {t('retrospective.timesDone', { timesDone: count })}
      </AppText>
    </View>
  );
}

export function HighlightList({ records }: { records: PeriodRecords }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { occasions, routines } = selectHighlights(records);
  return (
    <>
      {occasions.map((entry) => (
        <OccasionRow key={entry.id} entry={entry} />
      ))}
      {routines.length > 0 && (
        <View style={[styles.routines, { backgroundColor: colors.wash }]}>
          <AppText variant="label" color="faded">
            {t('retrospective.routines')}
          </AppText>
          {routines.map((routine) => (
            <RoutineRow key={routine.firstEntry.id} routine={routine} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  occasion: {
    minHeight: Sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.xs,
  },
  date: { minWidth: 64, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  dayOfMonth: { minWidth: 30, textAlign: 'right' },
  title: { flex: 1 },
  routines: {
    gap: Spacing.md,
    marginTop: Spacing.md,
    padding: Spacing.xl,
    borderRadius: Radii.card,
  },
  routine: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  timesDone: { minWidth: 28, textAlign: 'right' },
});
