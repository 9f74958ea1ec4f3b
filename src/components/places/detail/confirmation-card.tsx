import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';
import { colors, radii, spacing } from '@/constants/theme';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ApiError } from '@/lib/api/errors';
import type { PlaceSummary } from '@/lib/api/types';
import { describeError } from '@/lib/i18n/describe-error';
import { getPlatform } from '@/platform/current';

import { ConfirmationRing } from './confirmation-ring';

interface ConfirmationCardProps {
  place: PlaceSummary;
  isAuthor: boolean;
  hasConfirmed: boolean;
}

/** The translation key of the reason why the member cannot confirm, if there is one. */
function findDisabledReason({ isAuthor, hasConfirmed }: ConfirmationCardProps, isOnline: boolean) {
  if (isAuthor) return 'errors.own_place';
  if (hasConfirmed) return 'place.confirm.thanks';
  return isOnline ? null : 'place.confirm.offline';
}

function Refusal({ refusal }: { refusal: ApiError }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.refusal}>
      <Text role="alert" variant="label" color={colors.error}>
        {describeError(refusal)}
      </Text>
      {refusal.code === 'location_imprecise' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => void getPlatform().openSettings()}
        />
      )}
    </View>
  );
}

export function ConfirmationCard(props: ConfirmationCardProps): ReactNode {
  const { place, hasConfirmed } = props;
  const { t } = useTranslation();
  const { confirm, isPending, refusal } = useConfirmation(place.id);
  const sheet = useBottomSheet();
  const disabledReason = findDisabledReason(props, useIsOnline());
  const isVerified = place.status === 'verified';
  const counts = { count: place.confirmCount, required: REQUIRED_CONFIRMATION_COUNT };

  const handleConfirm = () => {
    // At rest the sheet can show the button without the rest of this card.
    sheet.expand();
    confirm();
  };

  return (
    <View style={[styles.card, isVerified && styles.verified]}>
      {/* Above the button, which can be the last thing in view on a small phone. */}
      {refusal && !disabledReason && <Refusal refusal={refusal} />}
      <View style={styles.row}>
        <View style={styles.progress}>
          <ConfirmationRing confirmCount={place.confirmCount} isVerified={isVerified} />
          <View accessible style={styles.lines}>
            <Text variant="rowTitle">
              {t(isVerified ? 'place.confirm.verified' : 'place.confirm.progress', counts)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {t(
                disabledReason ??
                  (isVerified ? 'place.confirm.renewal' : 'place.confirm.invitation'),
              )}
            </Text>
          </View>
        </View>
        {!hasConfirmed && (
          <Button
            label={t('place.confirm.action')}
            variant={isVerified ? 'secondary' : 'primary'}
            isDisabled={disabledReason !== null}
            isLoading={isPending}
            onPress={handleConfirm}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  verified: { backgroundColor: colors.successContainer },
  // The button takes a line of its own where the text would get too narrow beside it.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  progress: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1 },
  button: { flexGrow: 1 },
  refusal: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
