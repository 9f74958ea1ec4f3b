import type { LucideIcon } from 'lucide-react-native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { PlaceSummary } from '@/lib/api/types';
import { describeDogsInside } from '@/lib/places/describe-place';

const FEATURES = [
  { name: 'isFenced', icon: Fence },
  { name: 'hasSwimmingWater', icon: Waves },
  { name: 'hasLighting', icon: Lightbulb },
  { name: 'isClosedInWinter', icon: Snowflake },
] as const;

function Feature({ label, icon: Icon }: { label: string; icon: LucideIcon }): ReactNode {
  return (
    <View style={styles.feature}>
      <Icon size={16} color={colors.textSecondary} />
      <Text variant="label" color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** What is known to be so or not so. An unknown feature is left out. */
export function FeatureList({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const knownFeatures = FEATURES.filter(({ name }) => place[name] !== null);
  const dogsInside = describeDogsInside(place);
  if (knownFeatures.length === 0 && !dogsInside) return null;

  return (
    <View style={styles.list}>
      {dogsInside && <Feature label={dogsInside} icon={place.dogsInside ? DoorOpen : DoorClosed} />}
      {knownFeatures.map(({ name, icon }) => (
        <Feature
          key={name}
          label={t(`place.feature.${name}.${place[name] ? 'yes' : 'no'}`)}
          icon={icon}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  feature: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.section,
    backgroundColor: colors.inset,
  },
  label: { flexShrink: 1 },
});
