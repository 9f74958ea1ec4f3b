import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { useUserPosition } from '@/hooks/use-user-position';

import { MapMarker } from './overlays';

const SIZE = { width: 40, height: 40 };

export function UserMarker(): ReactNode {
  const { t } = useTranslation();
  const position = useUserPosition();
  if (!position) return null;

  return (
    <MapMarker position={position} size={SIZE} anchor="center" label={t('common.location.you')}>
      <Svg {...SIZE} viewBox="-20 -20 40 40">
        <Circle r={20} fill={colors.userPosition} opacity={0.16} />
        <Circle r={8} fill={colors.userPosition} stroke={colors.surface} strokeWidth={3} />
      </Svg>
    </MapMarker>
  );
}
