import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, fonts, sizes, spacing } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface TabStripProps<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="rowTitle"
              color={isSelected ? colors.primary : colors.textCaption}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={!isSelected && styles.unselectedLabel}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
  unselectedLabel: { fontFamily: fonts.semiBold },
});
