import type { ReactNode } from 'react';

import { WaitingPlaceNotice } from '@/components/contributions/waiting-place-notice';
import { LeashCard } from '@/components/leash/leash-card';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useIsPastFirstFrame } from '@/hooks/use-is-past-first-frame';
import type { PlaceState } from '@/hooks/use-place';
import { useProfile } from '@/hooks/use-profile';
import { useRating } from '@/hooks/use-rating';
import type { PlaceSummary } from '@/lib/api/types';
import { applyOwnRating } from '@/lib/places/rating';

import { ConfirmationCard } from './confirmation-card';
import { FeatureList } from './feature-list';
import { PlaceActions } from './place-actions';
import { PlaceFooter } from './place-footer';
import { PlaceHeader } from './place-header';
import { HiddenNotice, OutdatedNotice } from './place-notices';
import { RatingRow } from './rating-row';

interface PlaceContentProps extends PlaceState {
  place: PlaceSummary;
  onDeleted: () => void;
}

/** The sections of the sheet. All but the photos and the author need only the place's summary. */
export function PlaceContent({
  place,
  detail,
  isWaiting,
  error,
  refetch,
  onDeleted,
}: PlaceContentProps): ReactNode {
  const { pendingStars, rate } = useRating(place.id);
  const isAuthor = useProfile()?.id === place.authorId;
  const isHidden = place.status === 'hidden';
  const isPublic = !isWaiting && !isHidden;
  const ratedPlace = detail && pendingStars ? applyOwnRating(detail, pendingStars) : place;
  // The sections below the photos are off screen in the first frame, before the sheet slides in.
  const areLowerSectionsMounted = useIsPastFirstFrame();

  return (
    <>
      <PlaceHeader place={ratedPlace} isWaiting={isWaiting} />
      {isWaiting && <WaitingPlaceNotice placeId={place.id} />}
      {isHidden && <HiddenNotice reason={place.hiddenReason} />}
      <PlaceActions place={place} isPublic={isPublic} />
      {error && <OutdatedNotice onRetry={refetch} />}
      <PhotoStrip place={place} photos={detail?.photos} canAdd={!isHidden} />
      {areLowerSectionsMounted && (
        <>
          {isPublic && (
            <ConfirmationCard
              place={place}
              isAuthor={isAuthor}
              hasConfirmed={detail?.hasConfirmed ?? false}
            />
          )}
          <LeashCard place={place} seasonNote={place.seasonNote} />
          <FeatureList place={place} />
          {place.description !== '' && (
            <Text color={colors.textSecondary}>{place.description}</Text>
          )}
          {isPublic && (
            <RatingRow ownRating={pendingStars ?? detail?.ownRating ?? null} onRate={rate} />
          )}
          {!isWaiting && <PlaceFooter {...{ place, detail, isAuthor, onDeleted }} />}
        </>
      )}
    </>
  );
}
