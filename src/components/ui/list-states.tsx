import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Dog from 'lucide-react-native/icons/dog';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { NetworkError } from '@/lib/api/errors';
import { describeError } from '@/lib/i18n/describe-error';

import { Button } from './button';
import { Text } from './text';

/** A grey placeholder for a line of text, or for a block when given a height. */
export function SkeletonBlock(style: Pick<ViewStyle, 'width' | 'height' | 'flex'>): ReactNode {
  return <View style={[styles.skeletonBlock, style]} />;
}

/** The outline of a list of cards. The caller supplies the padding. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock width={64} height={64} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="30%" />
          </View>
        </View>
      ))}
    </View>
  );
}

interface EmptyStateProps {
  /** Shown in a small circle beside the dog. */
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** A smaller picture, for use in a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactNode {
  const size = isCompact ? 72 : 132;
  const emblemSize = isCompact ? 30 : 44;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <View style={[styles.circle, styles.picture, { width: size, height: size }]}>
        <Dog size={size / 2} color={colors.primary} strokeWidth={1.5} />
        <View style={[styles.circle, styles.emblem, { width: emblemSize, height: emblemSize }]}>
          <Icon size={emblemSize * 0.45} color={colors.onPrimaryContainer} />
        </View>
      </View>
      <Text role="heading" variant={isCompact ? 'subtitle' : 'header'} isCentered>
        {title}
      </Text>
      <Text color={colors.textCaption} isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={isOffline ? t('common.offlineMessage') : describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  skeletonCard: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  skeletonLines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  skeletonBlock: { height: 12, borderRadius: radii.control, backgroundColor: colors.inset },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  compactState: { flexGrow: 0, paddingVertical: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  picture: { marginBottom: spacing.md, backgroundColor: colors.primaryContainer },
  emblem: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.highlight,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.md },
});
