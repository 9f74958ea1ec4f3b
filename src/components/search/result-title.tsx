import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts } from '@/constants/theme';
import { splitByMatch } from '@/lib/search/matching';

/** A context, so that a key press renders the titles again and not the rows around them. */
export const SearchQueryContext = createContext('');

/** The match of the query is bold. Without a query, the whole title is. */
export function ResultTitle({ title }: { title: string }): ReactNode {
  const query = use(SearchQueryContext);
  const segments = query ? splitByMatch(title, query) : [{ text: title, isMatch: true }];

  return (
    <Text numberOfLines={3} style={styles.title}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={[styles.title, styles.match]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 16 },
  match: { fontFamily: fonts.extraBold },
});
