/** Day Summary: the day's text above its sources, with regenerate, edit and save. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayTitle } from '@/components/day/DayTitle';
import { PageMessage, QueryFallback } from '@/components/feedback';
import { Button, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useSummaryEditor } from '@/hooks/summary/useTextEditor';
import { useSummaryPage, type SummaryPage } from '@/hooks/summary/useTextPages';
import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import type { DayKey } from '@/lib/domain/days';
import { DeleteTextButton, ProseCard, RewriteButtons, SaveButtons } from './editor';
import { SummarySources } from './SummarySources';

function LoadedDaySummary({ page }: { page: SummaryPage }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const editor = useSummaryEditor(page);

  function finishSave(): void {
    showToast(t('summary.saved'));
    editor.guard.leaveScreen();
  }

  const header = (
    <TopBar title={t('summary.title')}>
      {page.saved && (
        <DeleteTextButton label={t('summary.delete.action')} onDelete={editor.deleteText} />
      )}
    </TopBar>
  );
  const footer = (
    <>
      <RewriteButtons editor={editor} />
      {editor.isSaved && editor.typedText === null ? (
        <Button label={t('common.done')} onPress={editor.guard.leaveScreen} />
      ) : (
        <SaveButtons editor={editor} onSaved={finishSave} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.title}>
        <DayTitle date={page.period} />
      </View>
      <ProseCard editor={editor} label={t('summary.text')} />
      <SummarySources summary={editor.shownText} records={page.records} />
    </Screen>
  );
}

export function DaySummaryScreen({ date }: { date: DayKey }) {
  const { t } = useTranslation();
  const query = useSummaryPage(date);
  const isFuture = date > useToday();

  // After a flight to the west, a day that is already closed can lie in the future.
  if (query.data && (!isFuture || query.data.saved)) return <LoadedDaySummary page={query.data} />;
  return (
    <Screen header={<TopBar title={t('summary.title')} />}>
      {query.data ? (
        <PageMessage title={t('summary.future.title')} body={t('summary.future.body')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: Spacing.sm },
});
