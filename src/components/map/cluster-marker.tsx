import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import type { Camera } from '@/lib/geometry/viewport';
import { formatNumber } from '@/lib/i18n/format';
import type { ClusterItem } from '@/lib/map/clustering';

import { MapMarker } from './overlays';

const HALO_WIDTH = 4;

interface ClusterMarkerProps extends ClusterItem {
  onPress: (camera: Camera) => void;
}

function formatCount(count: number): string {
  return count < 1000 ? String(count) : `${formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`;
}

export const ClusterMarker = memo(function ClusterMarker({
  lat,
  lon,
  count,
  expansionZoom,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { t } = useTranslation();
  const text = formatCount(count);
  const diameter = 40 + 4 * text.length;
  const size = { width: diameter, height: diameter };

  return (
    <MapMarker
      position={{ lat, lon }}
      size={size}
      anchor="center"
      label={t('map.cluster', { count })}
      zIndex={2}
      onPress={() => onPress({ center: { lat, lon }, zoom: expansionZoom })}
    >
      <View style={[size, styles.halo]}>
        <View style={styles.disc}>
          <Text variant="rowTitle" color={colors.onPrimary} allowFontScaling={false}>
            {text}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH, borderRadius: radii.full, backgroundColor: colors.clusterHalo },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
