import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import type { PlaceDetail, PlaceSummary } from '@/lib/api/types';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { askConfirmation } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';
import { formatDate, joinFacts } from '@/lib/i18n/format';
import { navigationRef } from '@/lib/navigation';
import { deletePlace } from '@/lib/places/writes';
import { showSuccessToast } from '@/lib/toast';

interface PlaceFooterProps {
  place: PlaceSummary;
  detail: PlaceDetail | undefined;
  isAuthor: boolean;
  onDeleted: () => void;
}

function describeAuthor({ place, detail, isAuthor }: PlaceFooterProps): string | null {
  if (isAuthor) return i18n.t('place.addedByYou');
  const name = place.authorId ? detail?.author?.displayName : i18n.t('common.formerMember');
  return name ? i18n.t('place.addedBy', { name }) : null;
}

function askToDelete(place: PlaceSummary, photoCount: number): Promise<boolean> {
  const notes = [
    photoCount > 0 && i18n.t('place.deletion.photos', { count: photoCount }),
    place.confirmCount > 0 && i18n.t('place.deletion.confirmations', { count: place.confirmCount }),
    place.ratingCount > 0 && i18n.t('place.deletion.ratings', { count: place.ratingCount }),
  ].filter((note) => note !== false);
  return askConfirmation({
    title: i18n.t('place.deletion.title', { title: place.title }),
    message: i18n.t('place.deletion.message'),
    notes: notes.length > 0 ? notes : undefined,
    confirmLabel: i18n.t('place.deletion.confirm'),
    isDestructive: true,
  });
}

function AuthorActions({ place, detail, onDeleted }: PlaceFooterProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useWrite(async () => {
    await deletePlace(place.id);
    onDeleted();
    showSuccessToast(t('place.deletion.done'));
  });

  const handleDelete = async () => {
    if (await askToDelete(place, detail?.photos.length ?? 0)) deletion.mutate();
  };

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigationRef.navigate('EditPlace', { placeId: place.id })}
        style={styles.grow}
      />
      <Button
        variant="secondary"
        icon={Trash2}
        label={t('common.delete')}
        isLoading={deletion.isPending}
        onPress={() => void handleDelete()}
        style={styles.grow}
      />
    </View>
  );
}

function ReportButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const openReport = () =>
    requireMember('report', () => navigationRef.navigate('Report', { placeId }));
  return (
    <Touchable onPress={openReport} style={styles.report}>
      <Flag size={16} color={colors.textCaption} />
      <Text variant="label" color={colors.textCaption}>
        {t('place.report')}
      </Text>
    </Touchable>
  );
}

/** Who added the place and when, with Edit and Delete for its author and Report for others. */
export function PlaceFooter(props: PlaceFooterProps): ReactNode {
  const { place, isAuthor } = props;
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" style={styles.origin}>
          {joinFacts(describeAuthor(props), formatDate(place.createdAt))}
        </Text>
        {!isAuthor && place.status !== 'hidden' && <ReportButton placeId={place.id} />}
      </View>
      {isAuthor && <AuthorActions {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  origin: { flexGrow: 1, flexBasis: 160 },
  grow: { flexGrow: 1 },
  report: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
  },
});
