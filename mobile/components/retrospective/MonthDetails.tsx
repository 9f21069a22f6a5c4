/** The sections beneath the prose. Each is left out when the month has nothing for it. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { hasSources } from '@/lib/domain/summary/diaryText';
import { DayDotChart } from './DayDotChart';
import { HighlightList } from './HighlightList';
import type { MonthProps } from './monthProps';
import { PhotoMosaic } from './PhotoMosaic';
import { Section } from './Section';
import { WeekdayChart } from './WeekdayChart';

/** Memoized, so that typing in the prose does not redraw the charts. */
export const MonthDetails = memo(function MonthDetails({ month, records }: MonthProps) {
  const { t } = useTranslation();
  const { entries, doneEntries, photos } = records;

  if (entries.length === 0 && photos.length === 0) {
    return (
      <AppText variant="note" color="faded" style={styles.note}>
        {t('retrospective.noRecords')}
      </AppText>
    );
  }
  return (
    <>
      {entries.length > 0 && (
        <Section title={t('retrospective.busiestWeekday')}>
          <WeekdayChart month={month} records={records} />
        </Section>
      )}
      {doneEntries.length > 0 && (
        <Section title={t('retrospective.highlights')}>
          <HighlightList records={records} />
        </Section>
      )}
      {hasSources(records) && (
        <Section title={t('retrospective.days.title')}>
          <DayDotChart month={month} records={records} />
        </Section>
      )}
      {photos.length > 0 && (
        <Section title={t('retrospective.photos')}>
          <PhotoMosaic photos={photos} />
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  note: { marginTop: Spacing.side, textAlign: 'center' },
});
