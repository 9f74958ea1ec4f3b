import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeashBadge } from '@/components/leash/leash-badge';
import { RatingSummary } from '@/components/places/rating-summary';
import { StatusBadge } from '@/components/places/status-badge';
import { Text } from '@/components/ui/text';
import { CATEGORY_STYLES } from '@/constants/categories';
import { SAME_SPOT_DISTANCE_M } from '@/constants/map';
import { colors, sizes, spacing } from '@/constants/theme';
import { useUserPosition } from '@/hooks/use-user-position';
import type { PlaceSummary } from '@/lib/api/types';
import { measureDistanceM } from '@/lib/geometry/position';
import { formatArea, formatDistance, joinFacts } from '@/lib/i18n/format';
import { describePlaceKind } from '@/lib/places/describe-place';

function describeDistance(distanceM: number, t: TFunction): string {
  if (distanceM < SAME_SPOT_DISTANCE_M) return t('place.here');
  return t('place.distance', { distance: formatDistance(distanceM) });
}

export function PlaceHeader({
  place,
  isWaiting,
}: {
  place: PlaceSummary;
  isWaiting: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const position = useUserPosition();
  const { color, icon: Icon } = CATEGORY_STYLES[place.category];

  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {place.title}
      </Text>
      <View style={styles.facts}>
        <Icon size={16} color={color} />
        <Text variant="label" color={colors.textCaption} style={styles.factsText}>
          {joinFacts(
            describePlaceKind(place),
            place.areaM2 !== null && formatArea(place.areaM2),
            position && describeDistance(measureDistanceM(position, place.centroid), t),
          )}
        </Text>
      </View>
      <View style={styles.badges}>
        <StatusBadge status={isWaiting ? 'waiting' : place.status} />
        {!isWaiting && <RatingSummary place={place} />}
        <LeashBadge place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  // Leaves room for the sheet's close button.
  title: { marginRight: sizes.touchTarget },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  factsText: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
