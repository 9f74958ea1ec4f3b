import { useRef, useState, type ReactNode } from 'react';

import { BaseMap, type BaseMapHandle } from '@/components/map/base-map';
import { LocateButton } from '@/components/map/locate-button';
import { MeasuredView } from '@/components/ui/measured-view';
import { CATEGORY_STYLES } from '@/constants/categories';
import { STREET_ZOOM } from '@/constants/map';
import { colors } from '@/constants/theme';
import { useExistingPlaces } from '@/hooks/use-existing-places';
import type { Category } from '@/lib/api/types';
import { MAX_AREA_M2, MAX_VERTEX_COUNT, MIN_AREA_M2 } from '@/lib/geometry/polygon';
import type { LonLat } from '@/lib/geometry/position';
import type { Size } from '@/lib/geometry/viewport';
import { i18n } from '@/lib/i18n';
import { formatArea } from '@/lib/i18n/format';
import type { PlaceDraft } from '@/lib/places/draft';
import { findZoneFault, getStartCamera, type ZoneFault } from '@/lib/places/draft-location';

import { ExistingPlaces } from './existing-places';
import { MapHint } from './map-hint';
import { MapCorner, PANEL_OVERLAP } from './map-panel';
import { OutlineLayer } from './outline-layer';
import { useOutline, type Outline } from './use-outline';
import { ZonePanel } from './zone-panel';

function describeOutline(fault: ZoneFault | null): string {
  switch (fault) {
    case null:
      return i18n.t('contribute.zone.moveHint');
    case 'too_few_vertices':
      return i18n.t('contribute.zone.startHint');
    case 'too_many_vertices':
      return i18n.t('contribute.zone.fault.too_many_vertices', { count: MAX_VERTEX_COUNT });
    case 'self_intersection':
      return i18n.t('contribute.zone.fault.self_intersection');
    case 'too_small':
      return i18n.t('contribute.zone.fault.too_small', { area: formatArea(MIN_AREA_M2) });
    case 'too_large':
      return i18n.t('contribute.zone.fault.too_large', { area: formatArea(MAX_AREA_M2) });
    case 'outside_coverage':
      return i18n.t('errors.outside_coverage');
  }
}

interface ZoneMapProps {
  draft: PlaceDraft;
  category: Category;
  size: Size;
  outline: Outline;
  fault: ZoneFault | null;
}

function ZoneMap({ draft, category, size, outline, fault }: ZoneMapProps): ReactNode {
  const mapRef = useRef<BaseMapHandle>(null);
  const [camera, setCamera] = useState(() => getStartCamera(draft, category));
  // A pin would take the presses that are meant for corners.
  const zones = useExistingPlaces(camera, size, draft.id).filter(({ polygon }) => polygon);
  const isInvalid = fault !== null && fault !== 'too_few_vertices';
  const color = isInvalid ? colors.error : CATEGORY_STYLES[category].color;

  return (
    <>
      <BaseMap
        ref={mapRef}
        size={size}
        bottomInset={PANEL_OVERLAP}
        initialCamera={camera}
        onCameraChange={setCamera}
        onPress={outline.placeVertex}
      >
        <ExistingPlaces places={zones} />
        <OutlineLayer outline={outline} color={color} />
      </BaseMap>
      {outline.selectedIndex === null ? (
        <MapHint text={describeOutline(fault)} isError={isInvalid} />
      ) : (
        <MapHint text={i18n.t('contribute.zone.selectedHint')} isError={false} />
      )}
      <MapCorner>
        <LocateButton
          onLocate={(center) =>
            mapRef.current?.moveCamera({ center, zoom: Math.max(camera.zoom, STREET_ZOOM) })
          }
        />
      </MapCorner>
    </>
  );
}

interface ZoneStepProps extends Pick<ZoneMapProps, 'draft' | 'category'> {
  onChange: (vertices: LonLat[]) => void;
  onDone: () => void;
}

export function ZoneStep({ draft, category, onChange, onDone }: ZoneStepProps): ReactNode {
  const outline = useOutline(draft.vertices, onChange);
  const fault = findZoneFault(draft.vertices);
  return (
    <>
      <MeasuredView>
        {(size) => <ZoneMap {...{ draft, category, size, outline, fault }} />}
      </MeasuredView>
      <ZonePanel outline={outline} fault={fault} onDone={onDone} />
    </>
  );
}
