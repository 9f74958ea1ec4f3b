import type { LucideIcon } from 'lucide-react-native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import House from 'lucide-react-native/icons/house';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryThumbnail } from '@/components/places/category-thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { describeLocation, describePlace } from '@/lib/search/describe-result';
import { openSearchResult } from '@/lib/search/open-result';
import { getResultKey, isPlace, type GeocodeResult, type SearchResult } from '@/lib/search/results';

import { ROW_ICON_SIZE, SearchRow } from './search-row';

const ICON_BY_KIND: Record<GeocodeResult['kind'], LucideIcon> = {
  locality: BuildingComplex,
  municipality: MapIcon,
  district: MapIcon,
  neighbourhood: MapIcon,
  station: TrainFront,
  park: Trees,
  street: MapPin,
  postcode: Mailbox,
  address: House,
};

function LocationIcon({ kind }: Pick<GeocodeResult, 'kind'>): ReactNode {
  const Icon = ICON_BY_KIND[kind];
  return (
    <View style={styles.locationIcon}>
      <Icon size={ROW_ICON_SIZE / 2} color={colors.textSecondary} />
    </View>
  );
}

const ResultRow = memo(function ResultRow({ result }: { result: SearchResult }): ReactNode {
  const content = isPlace(result)
    ? {
        icon: <CategoryThumbnail isRound category={result.category} size={ROW_ICON_SIZE} />,
        position: result.centroid,
        ...describePlace(result),
      }
    : { icon: <LocationIcon kind={result.kind} />, position: result, ...describeLocation(result) };
  return <SearchRow {...content} onPress={() => openSearchResult(result)} />;
});

interface ResultSectionProps {
  title: string;
  results: SearchResult[];
  /** A text button beside the title. */
  action?: { label: string; onPress: () => void };
}

/** Renders nothing without results. */
export function ResultSection({ title, results, action }: ResultSectionProps): ReactNode {
  if (results.length === 0) return null;

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="label" color={colors.textCaption} style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="rowTitle" color={colors.primary}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {results.map((result) => (
        <ResultRow key={getResultKey(result)} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.lg },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  locationIcon: {
    width: ROW_ICON_SIZE,
    height: ROW_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
});
