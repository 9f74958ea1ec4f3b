import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlaceSummary } from '@/lib/api/types';

export function HiddenNotice({ reason }: { reason: PlaceSummary['hiddenReason'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.notice, styles.hidden]}>
      <EyeOff size={20} color={colors.error} />
      <View style={styles.text}>
        <Text variant="rowTitle" color={colors.error}>
          {t('place.notice.hidden', { reason: t(`moderation.reasons.${reason ?? 'other'}`) })}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t('place.notice.hiddenEffect')}
        </Text>
      </View>
    </View>
  );
}

/** For a known place whose refresh failed. While offline, the map's banner says so already. */
export function OutdatedNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;

  return (
    <View style={[styles.notice, styles.outdated]}>
      <Text variant="label" color={colors.textSecondary} style={styles.text}>
        {t('place.notice.outdated')}
      </Text>
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, borderRadius: radii.card },
  hidden: { padding: spacing.md, backgroundColor: colors.errorContainer },
  outdated: { alignItems: 'center', paddingLeft: spacing.md, backgroundColor: colors.inset },
  text: { flex: 1 },
});
