import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { navigationRef } from '@/lib/navigation';
import { dismissToast, toastStore, type Toast } from '@/lib/toast';

import { Text } from './text';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
const ICON_BY_TONE = { info: Info, success: CircleCheck, error: CircleAlert };

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { message, tone, action } = toast;
  const Icon = ICON_BY_TONE[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action || toast.tone === 'error';
    const timer = setTimeout(dismissToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = () => {
    dismissToast();
    action?.onPress();
  };

  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={styles.card}>
      <Pressable role="alert" onPress={dismissToast} style={styles.body}>
        <Icon size={20} color={colors.highlight} />
        <Text variant="label" color={colors.onInverseSurface} style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="rowTitle" color={colors.highlight}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

function watchNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

/** Each screen that covers the tabs has a Back or Close button, which a toast must leave free. */
function getHeaderHeight(): number {
  const isCoveringTabs = navigationRef.isReady() && navigationRef.getRootState()?.index !== 0;
  return isCoveringTabs ? sizes.header : 0;
}

/** Toasts appear at the top, where neither the keyboard nor a sheet's buttons are. */
export function ToastOutlet(): ReactNode {
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useSafeAreaInsets();
  const headerHeight = useSyncExternalStore(watchNavigation, getHeaderHeight);
  return (
    <View style={[styles.host, { top: top + headerHeight + spacing.sm }]}>
      {toast && <ToastCard toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  body: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
