/** The retrospective: one month laid out like a chapter of a book. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageMessage, QueryFallback } from '@/components/feedback';
import {
  DeleteTextButton,
  ProseCard,
  RewriteButtons,
  SaveButtons,
} from '@/components/summary/editor';
import { AppText, Ribbon, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useRetrospectiveEditor } from '@/hooks/summary/useTextEditor';
import { useRetrospectivePage, type RetrospectivePage } from '@/hooks/summary/useTextPages';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useToast } from '@/hooks/useToast';
import { toMonthKey, type MonthKey } from '@/lib/domain/days';
import { MonthCover } from './MonthCover';
import { MonthDetails } from './MonthDetails';
import { Section } from './Section';

function LoadedRetrospective({ page }: { page: RetrospectivePage }) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { showToast } = useToast();
  const editor = useRetrospectiveEditor(page);
  const { period: month, records } = page;

  const header = (
    <TopBar title={t('retrospective.title')}>
      {page.saved && (
        <DeleteTextButton label={t('retrospective.delete')} onDelete={editor.deleteText} />
      )}
    </TopBar>
  );
  const footer = (!editor.isSaved || editor.typedText !== null) && (
    <SaveButtons editor={editor} onSaved={() => showToast(t('retrospective.saved'))} />
  );

  return (
    <Screen header={header} footer={footer}>
      <MonthCover month={month} records={records} />
      <Section title={t('retrospective.prose')}>
        <ProseCard editor={editor} label={t('retrospective.text')} />
        <View style={styles.buttons}>
          <RewriteButtons editor={editor} />
        </View>
      </Section>
      <MonthDetails month={month} records={records} />
      <View style={styles.pageEnd}>
        <Ribbon />
        <AppText variant="excerpt" color="faded">
          {formatDate(month, 'yearMonth')}
        </AppText>
      </View>
    </Screen>
  );
}

export function RetrospectiveScreen({ month }: { month: MonthKey }) {
  const { t } = useTranslation();
  const query = useRetrospectivePage(month);
  const isFuture = month > toMonthKey(useToday());

  if (query.data && !isFuture) return <LoadedRetrospective page={query.data} />;
  return (
    <Screen header={<TopBar title={t('retrospective.title')} />}>
      {isFuture ? (
        <PageMessage
          title={t('retrospective.future.title')}
          body={t('retrospective.future.body')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: Spacing.sm },
  pageEnd: {
    alignItems: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.section + Spacing.lg,
    paddingBottom: Spacing.side,
  },
});
