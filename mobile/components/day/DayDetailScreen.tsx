/** Day Detail: any day's entries, photos, summary and memo. */
import { useTranslation } from 'react-i18next';
import { DayMemoField, DayPhotos } from '@/components/diary';
import { AlarmBanner, EntryList, QuickEntry } from '@/components/entries';
import { DaySummarySection } from '@/components/summary';
import { Screen, TopBar } from '@/components/ui';
import type { DayKey } from '@/lib/domain/days';
import { DayTitle } from './DayTitle';

export function DayDetailScreen({ date }: { date: DayKey }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar />}>
      <DayTitle date={date} />
      <QuickEntry date={date} hasDiscardGuard />
      <AlarmBanner />
      <EntryList date={date} emptyText={t('entries.emptyDay')} />
      <DayPhotos date={date} />
      <DaySummarySection date={date} />
      <DayMemoField date={date} />
    </Screen>
  );
}
