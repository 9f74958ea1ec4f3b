import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { useFocusedInputScroll } from './use-focused-input-scroll';

interface ScreenProps {
  children: ReactNode;
  /** Grey, as the background of cards. */
  hasCards?: boolean;
}

/** Android draws edge to edge, so the window shrinks for the keyboard on neither platform. */
export function Screen({ children, hasCards }: ScreenProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, hasCards && styles.cardBackground]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** On a tab screen the tab bar takes the bottom inset. */
  isInTab?: boolean;
}

/** Scrolling, padded content for a Screen. */
export function ScreenBody({ children, footer, isInTab }: ScreenBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const contentInset = footer || isInTab ? 0 : bottom;
  return (
    <>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + contentInset }]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  cardBackground: { backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
