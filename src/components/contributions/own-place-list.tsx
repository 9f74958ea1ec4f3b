import { useQuery } from '@tanstack/react-query';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCard } from '@/components/places/place-card';
import { EmptyState } from '@/components/ui/list-states';
import { QueryList } from '@/components/ui/query-list';
import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';
import { useOwnUploads, useUnreadableUploadCount } from '@/hooks/use-uploads';
import type { PlaceSummary } from '@/lib/api/types';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { i18n } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { contributionsQuery } from '@/lib/places/queries';

import { ListHeading } from './list-heading';
import { PhotoUploadCard, PlaceUploadCard, UnreadableUploadsCard } from './upload-card';

function describeStatus({ status, hiddenReason, confirmCount }: PlaceSummary): string {
  if (hiddenReason) {
    return i18n.t('contribute.mine.hiddenBecause', {
      reason: i18n.t(`moderation.reasons.${hiddenReason}`),
    });
  }
  if (status === 'verified')
    return i18n.t('contribute.mine.confirmations', { count: confirmCount });
  return i18n.t('contribute.mine.progress', {
    confirmed: confirmCount,
    required: REQUIRED_CONFIRMATION_COUNT,
  });
}

/** The member's places, below all that is waiting or needs their attention. */
export function OwnPlaceList(): ReactNode {
  const { t } = useTranslation();
  const uploads = useOwnUploads().filter(({ kind, refusal }) => kind === 'place' || refusal);
  const unreadableCount = useUnreadableUploadCount();
  const query = useQuery({
    ...contributionsQuery,
    select: ({ places }) => places.filter((place) => !uploads.some(({ id }) => id === place.id)),
  });

  const queueSection = (
    <>
      <ListHeading title={t('contribute.mine.waiting')} />
      {unreadableCount > 0 && <UnreadableUploadsCard count={unreadableCount} />}
      {uploads.map((upload) =>
        upload.kind === 'place' ? (
          <PlaceUploadCard key={upload.id} upload={upload} />
        ) : (
          <PhotoUploadCard key={upload.id} upload={upload} />
        ),
      )}
    </>
  );
  const hasQueueSection = uploads.length + unreadableCount > 0;

  return (
    <QueryList
      isInTab
      query={query}
      getKey={({ id }) => id}
      renderItem={(place) => <PlaceCard place={place} note={describeStatus(place)} />}
      localContent={hasQueueSection ? queueSection : undefined}
      header={hasQueueSection ? <ListHeading title={t('contribute.mine.onMap')} /> : undefined}
      emptyState={
        <EmptyState
          icon={MapPinPlus}
          title={t('contribute.mine.noPlacesTitle')}
          message={t('contribute.mine.noPlacesMessage')}
          action={{
            label: t('contribute.addTitle'),
            onPress: () => requireMember('addPlace', () => navigationRef.navigate('AddPlace')),
          }}
        />
      }
    />
  );
}
