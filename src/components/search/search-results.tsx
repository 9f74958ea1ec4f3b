import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/ui/list-states';
import type { Search } from '@/hooks/use-search';
import { countResults, type SearchResults as Results } from '@/lib/search/results';

import { ResultSection } from './result-section';
import { SearchQueryContext } from './result-title';
import { SearchNotice } from './search-notice';
import { SearchSkeleton } from './search-row';

// More would push the towns and addresses behind the keyboard.
const COLLAPSED_PLACE_COUNT = 3;

/** Memoised, since the previous results stay in view while the user types. */
const ResultSections = memo(function ResultSections({
  query,
  places,
  locations,
}: Results): ReactNode {
  const { t } = useTranslation();
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const isCollapsed =
    locations.length > 0 && places.length > COLLAPSED_PLACE_COUNT && expandedQuery !== query;
  const expandAction = { label: t('search.showMore'), onPress: () => setExpandedQuery(query) };

  return (
    <SearchQueryContext value={query}>
      <ResultSection
        title={t('search.places')}
        results={isCollapsed ? places.slice(0, COLLAPSED_PLACE_COUNT) : places}
        action={isCollapsed ? expandAction : undefined}
      />
      <ResultSection title={t('search.locations')} results={locations} />
    </SearchQueryContext>
  );
});

function NoResults({ isOnline }: { isOnline: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchNotice>
      <EmptyState
        isCompact
        icon={isOnline ? SearchX : CloudOff}
        title={t(isOnline ? 'search.emptyTitle' : 'search.offlineEmptyTitle')}
        message={t(isOnline ? 'search.emptyMessage' : 'search.offlineEmptyMessage')}
      />
    </SearchNotice>
  );
}

export function SearchResults({ results, error, isOnline, refetch }: Search): ReactNode {
  if (!results) return <SearchSkeleton />;

  return (
    <>
      <ResultSections {...results} />
      {error && (
        <SearchNotice>
          <ErrorState isCompact error={error} onRetry={refetch} />
        </SearchNotice>
      )}
      {!error && countResults(results) === 0 && <NoResults isOnline={isOnline} />}
    </>
  );
}
