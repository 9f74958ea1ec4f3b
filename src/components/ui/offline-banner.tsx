import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';

import { Text } from './text';

/** Renders nothing while online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <CloudOff size={17} color={colors.onInverseSurface} />
      <Text
        variant="label"
        color={colors.onInverseSurface}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.textSecondary,
  },
  message: { flex: 1 },
});
