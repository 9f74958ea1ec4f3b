import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseMap, type BaseMapHandle } from '@/components/map/base-map';
import { Button } from '@/components/ui/button';
import { MeasuredView } from '@/components/ui/measured-view';
import { DUPLICATE_DISTANCE_M } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useExistingPlaces } from '@/hooks/use-existing-places';
import type { Category, Position } from '@/lib/api/types';
import { isNearCoverage } from '@/lib/geometry/coverage';
import { measureDistanceM } from '@/lib/geometry/position';
import type { Camera, Size } from '@/lib/geometry/viewport';
import { locateDevice } from '@/lib/location';
import type { PlaceDraft } from '@/lib/places/draft';
import { getStartCamera, PIN_ZOOM } from '@/lib/places/draft-location';

import { Crosshair } from './crosshair';
import { ExistingPlaces } from './existing-places';
import { MapHint } from './map-hint';
import { MapCorner, MapPanel, PANEL_OVERLAP } from './map-panel';

// Further out, the pin covers a whole neighbourhood.
const MIN_PLACEMENT_ZOOM = 13.5;
const ZOOM_STEP = 3;
// A map rounds its centre to a pixel. That must not count as a move, which resets verification.
const MIN_MOVE_M = 1.5;

interface PinStepProps {
  draft: PlaceDraft;
  category: Category;
  onDone: (point: Position) => void;
}

interface PinMapProps extends Omit<PinStepProps, 'onDone'> {
  mapRef: RefObject<BaseMapHandle | null>;
  size: Size;
  camera: Camera;
  onCameraChange: (camera: Camera) => void;
}

function PinMap({ draft, category, mapRef, size, camera, onCameraChange }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const places = useExistingPlaces(camera, size, draft.id);
  const isOutside = !isNearCoverage(camera.center);

  function describePosition(): string {
    if (isOutside) return t('errors.outside_coverage');
    if (camera.zoom < MIN_PLACEMENT_ZOOM) return t('contribute.pin.zoomHint');
    const nearest = places.find((place) => place.category === category);
    return nearest && measureDistanceM(nearest.centroid, camera.center) <= DUPLICATE_DISTANCE_M
      ? t('contribute.pin.nearby', { title: nearest.title })
      : t('contribute.pin.hint');
  }

  return (
    <>
      <BaseMap
        ref={mapRef}
        size={size}
        bottomInset={PANEL_OVERLAP}
        initialCamera={camera}
        onCameraChange={onCameraChange}
        onPress={(center) => mapRef.current?.moveCamera({ ...camera, center })}
      >
        <ExistingPlaces places={places} />
      </BaseMap>
      <Crosshair category={category} bottomInset={PANEL_OVERLAP} />
      <MapHint text={describePosition()} isError={isOutside} />
      <MapCorner />
    </>
  );
}

/** Chooses a point by moving the map under a crosshair, or by the device's position. */
export function PinStep({ draft, category, onDone }: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const mapRef = useRef<BaseMapHandle>(null);
  const [camera, setCamera] = useState(() => getStartCamera(draft, category));
  const [isLocating, setIsLocating] = useState(false);
  const { center, zoom } = camera;

  async function moveToUser(): Promise<void> {
    setIsLocating(true);
    const position = await locateDevice(t('contribute.pin.locationDenied'));
    setIsLocating(false);
    if (position) mapRef.current?.moveCamera({ center: position, zoom: Math.max(zoom, PIN_ZOOM) });
  }

  function confirmPoint(): void {
    const { point } = draft;
    const isUnmoved = point && measureDistanceM(point, center) < MIN_MOVE_M;
    onDone(isUnmoved ? point : { lat: center.lat, lon: center.lon });
  }

  return (
    <>
      <MeasuredView>
        {(size) => (
          <PinMap {...{ draft, category, mapRef, size, camera }} onCameraChange={setCamera} />
        )}
      </MeasuredView>
      <MapPanel>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('contribute.pin.useMyPosition')}
            isLoading={isLocating}
            onPress={moveToUser}
            style={styles.button}
          />
          {zoom < MIN_PLACEMENT_ZOOM ? (
            <Button
              icon={ZoomIn}
              label={t('contribute.pin.zoomIn')}
              onPress={() => mapRef.current?.moveCamera({ center, zoom: zoom + ZOOM_STEP })}
              style={styles.button}
            />
          ) : (
            <Button
              label={t('contribute.pin.confirm')}
              isDisabled={!isNearCoverage(center)}
              onPress={confirmPoint}
              style={styles.button}
            />
          )}
        </View>
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
