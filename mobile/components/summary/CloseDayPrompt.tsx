/** What Today offers for closing today and yesterday, and today's summary once it is saved. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/Layout';
import { useSummaryPage } from '@/hooks/summary/useTextPages';
import { useClockValue } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { addDays, type DayKey } from '@/lib/domain/days';
import { getDayDueForClosing } from '@/lib/domain/summary/closingTime';
import { hasSources } from '@/lib/domain/summary/diaryText';
import { CloseDayCard } from './CloseDayCard';
import { CloseDayLink } from './CloseDayLink';
import { SavedSummaryCard } from './SavedSummaryCard';

interface CloseDayLinksProps {
  today: DayKey;
  hasTodayLink: boolean;
  hasYesterdayLink: boolean;
}

/** Memoised, because each tick changes today's summary page and renders the prompt again. */
const CloseDayLinks = memo(function CloseDayLinks(props: CloseDayLinksProps) {
  const { today, hasTodayLink, hasYesterdayLink } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {hasTodayLink && <CloseDayLink date={today} label={t('summary.close.today.title')} />}
      {hasYesterdayLink && (
        <CloseDayLink date={addDays(today, -1)} label={t('summary.close.yesterday.title')} />
      )}
    </View>
  );
});

export function CloseDayPrompt({ today }: { today: DayKey }) {
  const { summaryHour } = useSettings();
  const dueDay = useClockValue((now) => getDayDueForClosing(now, summaryHour));
  const todayPage = useSummaryPage(today).data;
  const yesterdayPage = useSummaryPage(addDays(today, -1)).data;
  if (!todayPage || !yesterdayPage) return null;

  const duePage = dueDay === 'today' ? todayPage : yesterdayPage;
  return (
    <>
      {dueDay && !duePage.saved && <CloseDayCard day={dueDay} page={duePage} />}
      {todayPage.saved && <SavedSummaryCard summary={todayPage.saved} />}
      <CloseDayLinks
        today={today}
        hasTodayLink={dueDay !== 'today' && !todayPage.saved}
        hasYesterdayLink={
          dueDay !== 'yesterday' && !yesterdayPage.saved && hasSources(yesterdayPage.records)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.side },
});
