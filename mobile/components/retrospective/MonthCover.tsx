/** The opening of the retrospective: the month's name, a few of its photos, and its counts. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Ribbon } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { toMonthKey } from '@/lib/domain/days';
import { computeMonthStats } from '@/lib/domain/retrospective/monthStats';
import { CoverPhotos } from './CoverPhotos';
import type { MonthProps } from './monthProps';

const COUNT_NAMES = ['entries', 'done', 'photos'] as const;

export const MonthCover = memo(function MonthCover({ month, records }: MonthProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const isInProgress = month === toMonthKey(useToday());
  const year = formatDate(month, 'year');
  const stats = computeMonthStats(records);

  return (
    <View style={styles.cover}>
      <View style={styles.titles}>
        <Ribbon width={14} height={26} />
        {/* Already larger than any scaled text; "September" just fits a 320 px screen. */}
        <AppText role="heading" variant="display" allowFontScaling={false} style={styles.month}>
          {formatDate(month, 'month')}
        </AppText>
        <AppText variant="entry" color="faded">
          {isInProgress ? t('retrospective.inProgress', { year }) : year}
        </AppText>
      </View>
      <CoverPhotos photos={records.photos} />
      <View role="list" style={styles.counts}>
        {COUNT_NAMES.map((name, index) => (
          <View
            key={name}
            accessible
            role="listitem"
            style={[styles.count, index > 0 && styles.dividedCount, { borderColor: colors.rule }]}
          >
            <AppText variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {stats[name]}
            </AppText>
            <AppText variant="note" color="faded">
              {t(`retrospective.counts.${name}`, { count: stats[name] })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { gap: Spacing.side, paddingTop: Spacing.xl },
  titles: { alignItems: 'center' },
  month: { marginTop: Spacing.sm, fontSize: 50, lineHeight: 64 },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  dividedCount: { borderLeftWidth: Sizes.hairline },
});
