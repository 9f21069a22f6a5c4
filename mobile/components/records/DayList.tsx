/** Every day up to today that holds a record, newest first. */
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PageMessage, QueryFallback } from '@/components/feedback';
import { Button } from '@/components/ui';
import { useRecordedDays } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';
import type { DayKey, DayRange } from '@/lib/domain/days';
import { DayPreviewRow } from './DayPreviewRow';
import { ListMessage } from './ListMessage';
import { MonthSectionList, type SectionRow } from './MonthSectionList';

interface DayRow extends SectionRow {
  pageRange: DayRange;
}

function buildPageRows({ days }: { days: DayKey[] }): DayRow[] {
  const [from, to] = [days.at(-1), days.at(0)];
  if (from === undefined || to === undefined) return [];
  const pageRange = { from, to };
  return days.map((date) => ({ key: date, kind: 'day', date, pageRange }));
}

function renderRow({ date, pageRange }: DayRow) {
  return <DayPreviewRow date={date} {...pageRange} />;
}

export const DayList = memo(function DayList() {
  const { t } = useTranslation();
  const query = useRecordedDays(useToday());
  const rows = useMemo(() => query.data?.pages.flatMap(buildPageRows), [query.data]);

  if (!rows) {
    return (
      <ListMessage>
        <QueryFallback query={query} />
      </ListMessage>
    );
  }
  if (rows.length === 0) {
    return (
      <ListMessage>
        <PageMessage title={t('records.empty.title')} body={t('records.empty.body')}>
          <Button
            variant="secondary"
            label={t('records.empty.action')}
            onPress={() => router.navigate('/?compose=1')}
          />
        </PageMessage>
      </ListMessage>
    );
  }
  return <MonthSectionList rows={rows} renderRow={renderRow} pagination={query} />;
});
