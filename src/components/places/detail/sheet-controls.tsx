import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHEET_HANDLE_HEIGHT, sheetStyles } from '@/components/ui/sheet-styles';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

/** A button as well as a handle, for those who cannot drag. */
export function SheetHandle({
  isExpanded,
  onPress,
}: {
  isExpanded: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(isExpanded ? 'place.collapse' : 'place.expand')}
      onPress={onPress}
      style={styles.handle}
    >
      <View style={[sheetStyles.handleIndicatorStyle, styles.handleIndicator]} />
    </Touchable>
  );
}

export function CloseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('common.close')} onPress={onPress} style={styles.close}>
      <View style={styles.closeCircle}>
        <X size={18} color={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Its touch area reaches over the title, which takes no touches itself.
  handle: {
    zIndex: 1,
    height: sizes.touchTarget,
    marginBottom: SHEET_HANDLE_HEIGHT - sizes.touchTarget,
    marginHorizontal: sizes.touchTarget + spacing.lg,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handleIndicator: { borderRadius: radii.full },
  close: {
    position: 'absolute',
    top: 0,
    right: 10,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: 2,
  },
  closeCircle: { padding: 7, borderRadius: radii.full, backgroundColor: colors.inset },
});
