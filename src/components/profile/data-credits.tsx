import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupCard } from '@/components/ui/group-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { openLink } from '@/lib/about';

const SOURCES = [
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'kadaster',
    name: 'Kadaster / Centraal Bureau voor de Statistiek',
    url: 'https://www.cbs.nl/',
  },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
  { key: 'gshhg', name: 'GSHHG', url: 'https://www.soest.hawaii.edu/pwessel/gshhg/' },
  {
    key: 'stations',
    name: 'db-hafas-stations',
    url: 'https://www.npmjs.com/package/db-hafas-stations',
  },
] as const;

/** The credits that the licences of the map's data require. */
export function DataCredits(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupCard title={t('account.about.creditsTitle')}>
      {SOURCES.map(({ key, name, url }) => (
        <Touchable key={key} role="link" onPress={() => openLink(url)} style={styles.source}>
          <Text variant="label" color={colors.primary}>
            {name}
          </Text>
          <Text variant="caption">{t(`account.about.credits.${key}`)}</Text>
        </Touchable>
      ))}
    </GroupCard>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: spacing.sm } });
