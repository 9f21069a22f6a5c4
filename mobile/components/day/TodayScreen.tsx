/** The Today tab: the quick-entry line above today's page. */
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DayPhotos, MemoryCards } from '@/components/diary';
import { AlarmBanner, EntryList, QuickEntry, type QuickEntryHandle } from '@/components/entries';
import { QueryFallback } from '@/components/feedback';
import { CloseDayPrompt } from '@/components/summary';
import { Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useIsDiaryEmpty } from '@/hooks/useEntries';
import { DayTitle } from './DayTitle';
import { FirstRunPage } from './FirstRunPage';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ index: { compose?: string } }, 'index'>>();
  const today = useToday();
  const emptyDiaryQuery = useIsDiaryEmpty();
  const quickEntryRef = useRef<QuickEntryHandle>(null);
  // A widget's pencil opens `galpi:///?compose=1`.
  const { compose } = useLocalSearchParams<{ compose?: string }>();

  useEffect(() => {
    if (compose === undefined) return;
    quickEntryRef.current?.focus();
    navigation.setParams({ compose: undefined });
  }, [compose, navigation]);

  function renderPage() {
    if (!emptyDiaryQuery.isSuccess) return <QueryFallback query={emptyDiaryQuery} />;
    if (emptyDiaryQuery.data) {
      return (
        <FirstRunPage onTryLine={(line) => quickEntryRef.current?.focus(line)}>
          <DayPhotos date={today} />
          <CloseDayPrompt today={today} />
        </FirstRunPage>
      );
    }
    return (
      <>
        <EntryList date={today} emptyText={t('entries.emptyToday')} />
        <DayPhotos date={today} />
        <CloseDayPrompt today={today} />
        <MemoryCards today={today} />
      </>
    );
  }

  return (
    <Screen isTab>
      <DayTitle date={today} />
      <QuickEntry ref={quickEntryRef} date={today} />
      <AlarmBanner />
      {renderPage()}
    </Screen>
  );
}
