import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/list-states';
import { placeCacheStore } from '@/lib/places/place-cache';
import {
  clearRecentSearches,
  recentSearchesStore,
  resolveRecentSearches,
} from '@/lib/search/recent-searches';

import { ResultSection } from './result-section';
import { SearchNotice } from './search-notice';

/** What the screen shows before anything is typed. */
export function RecentSearches(): ReactNode {
  const { t } = useTranslation();
  const { searches } = useStore(recentSearchesStore);
  const { places } = useStore(placeCacheStore);
  const results = resolveRecentSearches(searches, places);

  if (results.length === 0) {
    return (
      <SearchNotice>
        <EmptyState
          isCompact
          icon={Search}
          title={t('search.startTitle')}
          message={t('search.startMessage')}
        />
      </SearchNotice>
    );
  }
  return (
    <ResultSection
      title={t('search.recent')}
      results={results}
      action={{ label: t('search.clearRecent'), onPress: clearRecentSearches }}
    />
  );
}
