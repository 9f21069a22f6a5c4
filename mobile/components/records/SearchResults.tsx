/** The hits of a search, grouped by day, newest first. */
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PageMessage } from '@/components/feedback';
import { toSearchTerm } from '@/lib/domain/diary/excerpt';
import type { SearchPage } from '@/lib/domain/diary/search';
import { ListMessage } from './ListMessage';
import { MonthSectionList, type SectionRow } from './MonthSectionList';
import { SearchHitRow, type SearchHitRowProps } from './SearchHitRow';

interface SearchResultsProps {
  /** The text that `pages` were found for. */
  query: string;
  pages: SearchPage[];
  pagination: UseInfiniteQueryResult;
}

interface HitRow extends SectionRow {
  props: SearchHitRowProps;
}

function buildHitRows(pages: SearchPage[], query: string): HitRow[] {
  const term = toSearchTerm(query);
  const hits = pages.flatMap((page) => page.hits);
  return hits.map((hit, index) => {
    const { kind, id, date } = hit;
    const isFirstOfDay = hits[index - 1]?.date !== date;
    const isLastOfDay = hits[index + 1]?.date !== date;
    return { key: `${kind}:${id}`, kind, date, props: { hit, term, isFirstOfDay, isLastOfDay } };
  });
}

function renderRow({ props }: HitRow) {
  return <SearchHitRow {...props} />;
}

export function SearchResults({ query, pages, pagination }: SearchResultsProps) {
  const { t } = useTranslation();
  const rows = useMemo(() => buildHitRows(pages, query), [pages, query]);

  if (rows.length === 0) {
    return (
      <ListMessage>
        <PageMessage
          title={t('records.search.nothingFound', { query })}
          body={t('records.search.nothingFoundHint')}
        />
      </ListMessage>
    );
  }
  // The key returns the list to its top for each new query.
  return <MonthSectionList key={query} rows={rows} renderRow={renderRow} pagination={pagination} />;
}
