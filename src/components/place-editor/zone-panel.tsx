import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { measureAreaM2 } from '@/lib/geometry/polygon';
import { formatArea, formatNumber, joinFacts } from '@/lib/i18n/format';
import type { ZoneFault } from '@/lib/places/draft-location';

import { MapPanel } from './map-panel';
import type { Outline } from './use-outline';

const MIN_WIDTH_FOR_LABELS = 360;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** Loses its label where a second row of buttons would take space from the map. */
function ToolButton(props: ToolButtonProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_LABELS ? (
    <IconButton variant="outlined" {...props} />
  ) : (
    <Button variant="secondary" {...props} style={styles.button} />
  );
}

interface ZonePanelProps {
  outline: Outline;
  fault: ZoneFault | null;
  onDone: () => void;
}

export function ZonePanel({ outline, fault, onDone }: ZonePanelProps): ReactNode {
  const { t } = useTranslation();
  const { vertices } = outline;
  const areaM2 = fault === 'self_intersection' ? 0 : measureAreaM2(vertices);
  const squareMeters = `${formatNumber(areaM2)}\u00a0m²`;

  return (
    <MapPanel>
      <View style={styles.summary}>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {areaM2 > 0 ? formatArea(areaM2) : t('contribute.zone.noArea')}
        </Text>
        <Text
          color={colors.textCaption}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.facts}
        >
          {joinFacts(
            formatArea(areaM2) !== squareMeters && squareMeters,
            vertices.length > 0 && t('contribute.zone.corners', { count: vertices.length }),
          )}
        </Text>
        {fault === null && <Check size={22} color={colors.success} />}
      </View>
      <View style={styles.buttons}>
        <ToolButton
          icon={Undo}
          label={t('contribute.zone.undo')}
          isDisabled={!outline.canUndo}
          onPress={outline.undo}
        />
        <ToolButton
          icon={Trash}
          label={t('contribute.zone.clear')}
          isDisabled={vertices.length === 0}
          onPress={outline.clear}
        />
        <Button
          label={t('common.done')}
          isDisabled={fault !== null}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  doneButton: { flexGrow: 6 },
});
