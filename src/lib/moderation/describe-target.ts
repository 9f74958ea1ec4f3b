import type { Member, PlaceDetail } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

import type { ModerationTarget } from './report-groups';

export type TargetSummary = Pick<
  ModerationTarget,
  'type' | 'title' | 'category' | 'mediaId' | 'author'
>;

/** Summarises `place`, or its photo `photoId`. Returns undefined when that photo is gone. */
export function buildTargetSummary(
  place: PlaceDetail,
  photoId?: string,
): TargetSummary | undefined {
  const { title, category, author, photos } = place;
  if (photoId === undefined) return { type: 'place', title, category, mediaId: null, author };
  const photo = photos.find(({ id }) => id === photoId);
  return (
    photo && { type: 'photo', title, category, mediaId: photo.mediaId, author: photo.uploader }
  );
}

export function describeTarget({ type, title }: TargetSummary): string {
  return type === 'photo' ? i18n.t('moderation.photoOf', { title }) : title;
}

export function describeMember(member: Member | null): string {
  return member?.displayName ?? i18n.t('common.formerMember');
}
