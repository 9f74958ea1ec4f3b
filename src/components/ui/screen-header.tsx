import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  /** The button before the title. A tab screen has none. */
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

/** Includes the status bar's inset. */
export function ScreenHeader({
  title,
  leading,
  onLeadingPress,
  trailing,
  hasDivider = true,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, hasDivider && styles.divider, { paddingTop: top }]}>
      <View style={styles.row}>
        {leading && (
          <IconButton
            icon={leading === 'back' ? ChevronLeft : X}
            iconSize={26}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? navigation.goBack}
            style={styles.leading}
          />
        )}
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  leading: { marginLeft: -10 },
  title: { flex: 1, marginRight: spacing.sm },
});
