import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecentSearches } from '@/components/search/recent-searches';
import { SearchHeader } from '@/components/search/search-header';
import { SearchResults } from '@/components/search/search-results';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useSearch } from '@/hooks/use-search';
import { openSearchResult } from '@/lib/search/open-result';
import { findIntendedResult } from '@/lib/search/results';

export function SearchScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const query = text.trim();
  const search = useSearch(query);

  // The search key may be pressed before the results are in.
  const submittedResults = isSubmitted && !search.isLoading ? search.results : undefined;
  const intendedResult = submittedResults && findIntendedResult(submittedResults);
  useEffect(() => {
    if (intendedResult) openSearchResult(intendedResult);
  }, [intendedResult]);

  const changeText = (newText: string) => {
    setText(newText);
    setIsSubmitted(false);
  };

  return (
    <Screen>
      <SearchHeader text={text} onTextChange={changeText} onSubmit={() => setIsSubmitted(true)} />
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      >
        {query === '' ? <RecentSearches /> : <SearchResults {...search} />}
      </ScrollView>
    </Screen>
  );
}
