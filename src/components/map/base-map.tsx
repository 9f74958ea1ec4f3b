import { useQuery } from '@tanstack/react-query';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { getApiUrl } from '@/lib/api/client';
import type { Camera } from '@/lib/geometry/viewport';
import { lacksStreetDetail, tileMetadataQuery } from '@/lib/map/tiles';
import { getPlatform } from '@/platform/current';
import type { MapHandle, MapViewProps } from '@/platform/map';

import { UserMarker } from './user-marker';

const MOVE_DURATION_MS = 400;

export interface BaseMapHandle {
  moveCamera(camera: Camera): void;
}

interface BaseMapProps extends Omit<MapViewProps, 'ref' | 'tiles'> {
  ref?: Ref<BaseMapHandle>;
}

function MapFailure(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.failure}>
      <Text color={colors.textSecondary} isCentered>
        {t('map.mapFailed')}
      </Text>
    </View>
  );
}

/** The platform's map with Kwispel's tiles and the user's position. */
export function BaseMap({ ref, children, onCameraChange, ...viewProps }: BaseMapProps): ReactNode {
  const { map } = getPlatform();
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(viewProps.initialCamera);
  const { data: metadata } = useQuery(tileMetadataQuery);
  const isOnline = useIsOnline();
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (target) => mapRef.current?.moveCamera(target, durationMs) }),
    [durationMs],
  );

  const handleCameraChange = (changedCamera: Camera) => {
    setCamera(changedCamera);
    onCameraChange(changedCamera);
  };

  const tiles = metadata && {
    urlTemplate: getApiUrl(`/tiles/{z}/{x}/{y}.png?v=${metadata.version}`),
    version: metadata.version,
    isOffline: !isOnline,
    lacksDetail: lacksStreetDetail(metadata, camera),
  };

  return (
    <ErrorBoundary renderFallback={() => <MapFailure />}>
      <map.View {...viewProps} ref={mapRef} tiles={tiles} onCameraChange={handleCameraChange}>
        {children}
        <UserMarker />
      </map.View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.mapLand,
  },
});
