import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeashLine } from '@/components/leash/leash-line';
import { ListCard } from '@/components/ui/list-card';
import type { PlaceSummary } from '@/lib/api/types';
import { formatDistance, joinFacts } from '@/lib/i18n/format';
import { openPlace } from '@/lib/navigation';
import { describeDogsInside, describePlaceKind } from '@/lib/places/describe-place';

import { CategoryThumbnail } from './category-thumbnail';
import { RatingSummary } from './rating-summary';
import { StatusBadge } from './status-badge';

interface PlaceCardProps {
  place: PlaceSummary;
  distanceM?: number;
  /** Replaces the fact that follows the kind of place. */
  note?: string;
  onPress?: (placeId: string) => void;
}

/** A place in a list. Pressing it opens the place on the map. */
export const PlaceCard = memo(function PlaceCard({
  place,
  distanceM,
  note,
  onPress = openPlace,
}: PlaceCardProps): ReactNode {
  // Subscribes to language changes, which the describe and format functions follow.
  useTranslation();

  return (
    <ListCard
      picture={<CategoryThumbnail category={place.category} mediaId={place.thumbnailMediaId} />}
      title={place.title}
      subtitle={joinFacts(describePlaceKind(place), note ?? describeDogsInside(place))}
      detail={<LeashLine place={place} />}
      trailingText={distanceM === undefined ? undefined : formatDistance(distanceM)}
      onPress={() => onPress(place.id)}
    >
      <StatusBadge status={place.status} />
      {place.ratingCount > 0 && <RatingSummary place={place} />}
    </ListCard>
  );
});
