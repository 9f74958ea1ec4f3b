import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { playSelectionHaptic } from '@/lib/haptics';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface RatingRowProps {
  ownRating: number | null;
  onRate: (stars: number) => void;
}

export function RatingRow({ ownRating, onRate }: RatingRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = t('place.rating.own');

  const handlePress = (stars: number) => {
    playSelectionHaptic();
    onRate(stars);
  };

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text variant="rowTitle">{label}</Text>
        <View
          role="radiogroup"
          aria-label={label}
          style={[styles.stars, !isOnline && styles.disabled]}
        >
          {STAR_COUNTS.map((stars) => {
            const isFilled = stars <= (ownRating ?? 0);
            return (
              <Touchable
                key={stars}
                role="radio"
                aria-label={t('place.rating.stars', { count: stars })}
                aria-checked={stars === ownRating}
                disabled={!isOnline}
                onPress={() => handlePress(stars)}
                style={styles.star}
              >
                <Star
                  size={30}
                  strokeWidth={1.4}
                  color={isFilled ? colors.starOutline : colors.textCaption}
                  fill={isFilled ? colors.star : 'none'}
                />
              </Touchable>
            );
          })}
        </View>
      </View>
      {!isOnline && <Text variant="caption">{t('place.rating.offline')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stars: { flexDirection: 'row', marginHorizontal: -6 },
  disabled: { opacity: 0.4 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
