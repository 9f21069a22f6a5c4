/** A paged list of dated rows under sticky month headings. */
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { Rule, SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey, MonthKey } from '@/lib/domain/days';
import { insertMonthHeadings } from '@/lib/domain/diary/monthSections';

/** Rows mount this far outside the viewport, which gives their content time to load. */
const DRAW_DISTANCE = 500;

export interface SectionRow {
  key: string;
  date: DayKey;
  /** Rows are recycled within a kind. */
  kind: string;
}

interface MonthSectionListProps<Row> {
  /** Sorted by date. */
  rows: Row[];
  /** Keep its identity stable, or every row renders again. */
  renderRow: (row: Row) => ReactElement;
  pagination: UseInfiniteQueryResult;
}

function MonthHeading({ month, isStickyCopy }: { month: MonthKey; isStickyCopy: boolean }) {
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  return (
    <View aria-hidden={isStickyCopy} style={[styles.inset, { backgroundColor: colors.paper }]}>
      <SectionLabel>{formatDate(month, 'yearMonth')}</SectionLabel>
      <Rule />
    </View>
  );
}

export function MonthSectionList<Row extends SectionRow>({
  rows,
  renderRow,
  pagination,
}: MonthSectionListProps<Row>) {
  const { items, headingIndexes } = useMemo(() => insertMonthHeadings(rows), [rows]);
  const { hasNextPage, isError, fetchNextPage } = pagination;

  const renderItem: ListRenderItem<MonthKey | Row> = useCallback(
    ({ item, target }) =>
      typeof item === 'string' ? (
        <MonthHeading month={item} isStickyCopy={target === 'StickyHeader'} />
      ) : (
        <View style={styles.inset}>{renderRow(item)}</View>
      ),
    [renderRow],
  );

  /** Cancelling a refetch would leave the loaded pages stale, so the next page waits for it. */
  async function loadNextPage(): Promise<void> {
    if (pagination.isRefetching) await pagination.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
      getItemType={(item) => (typeof item === 'string' ? 'month' : item.kind)}
      stickyHeaderIndices={headingIndexes}
      drawDistance={DRAW_DISTANCE}
      // With it, a new day would be inserted above the viewport and stay unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && void loadNextPage()}
      onEndReachedThreshold={1}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <View style={[styles.inset, styles.footer]}>
          {(hasNextPage || isError) && <QueryFallback query={pagination} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: Spacing.side },
  footer: { paddingBottom: Spacing.side },
});
