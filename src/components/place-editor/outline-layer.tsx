import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { MapMarker, MapPolygon } from '@/components/map/overlays';
import { colors, sizes } from '@/constants/theme';
import { toPosition } from '@/lib/geometry/position';

import type { Outline } from './use-outline';

const HANDLE_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

interface VertexHandleProps {
  color: string;
  /** The last vertex is filled, because the next one connects to it. */
  isLast: boolean;
  isSelected: boolean;
}

function VertexHandle({ color, isLast, isSelected }: VertexHandleProps): ReactNode {
  const [fill, stroke] = isLast || isSelected ? [color, colors.surface] : [colors.surface, color];
  return (
    <Svg {...HANDLE_SIZE} viewBox="-22 -22 44 44">
      {isSelected && <Circle r={20} fill={color} fillOpacity={0.3} stroke={color} />}
      <Circle r={8.5} fill={fill} stroke={stroke} strokeWidth={3} />
    </Svg>
  );
}

export function OutlineLayer({ outline, color }: { outline: Outline; color: string }): ReactNode {
  const { t } = useTranslation();
  const positions = outline.vertices.map(toPosition);

  return (
    <>
      {positions.length > 1 && <MapPolygon vertices={positions} color={color} />}
      {positions.map((position, index) => {
        const isLast = index === positions.length - 1;
        const isSelected = index === outline.selectedIndex;
        return (
          <MapMarker
            key={`${index} ${color} ${isLast} ${isSelected}`}
            position={position}
            size={HANDLE_SIZE}
            anchor="center"
            label={t('contribute.zone.corner', { number: index + 1 })}
            zIndex={2}
            onPress={() => outline.toggleSelection(index)}
            onDragEnd={(target) => outline.moveVertex(index, target)}
          >
            <VertexHandle {...{ color, isLast, isSelected }} />
          </MapMarker>
        );
      })}
    </>
  );
}
