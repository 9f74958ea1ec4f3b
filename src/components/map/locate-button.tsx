import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { colors } from '@/constants/theme';
import type { Position } from '@/lib/api/types';
import { locateDevice } from '@/lib/location';

export function LocateButton({ onLocate }: { onLocate: (position: Position) => void }): ReactNode {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  const handlePress = async () => {
    setIsLocating(true);
    const position = await locateDevice();
    setIsLocating(false);
    if (position) onLocate({ lat: position.lat, lon: position.lon });
  };

  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      color={colors.primary}
      label={t('common.location.locateMe')}
      isLoading={isLocating}
      onPress={handlePress}
    />
  );
}
