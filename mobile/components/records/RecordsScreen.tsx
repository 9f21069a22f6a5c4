/** The Records tab: every recorded day, or what a search finds. */
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { Screen } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useSearchResults } from '@/hooks/diary/useRecords';
import { DayList } from './DayList';
import { ListMessage } from './ListMessage';
import { RecordsHeader } from './RecordsHeader';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function RecordsScreen() {
  const [typedQuery, setTypedQuery] = useState('');
  const search = useSearchResults(useDeferredValue(typedQuery.trim()));
  const pages = search.data?.pages;
  const { query = '', remainingCount = 0 } = pages?.[0] ?? {};

  function renderList() {
    if (search.isLoadingError) {
      return (
        <ListMessage>
          <QueryFallback query={search} />
        </ListMessage>
      );
    }
    if (!pages || query === '') return <DayList />;
    return <SearchResults query={query} pages={pages} pagination={search} />;
  }

  return (
    <Screen isTab isScrollable={false}>
      <View style={styles.header}>
        <RecordsHeader />
        <SearchField value={typedQuery} hitCount={remainingCount} onChangeText={setTypedQuery} />
      </View>
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.side },
});
