import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryThumbnail } from '@/components/places/category-thumbnail';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { joinFacts } from '@/lib/i18n/format';
import {
  describeMember,
  describeTarget,
  type TargetSummary,
} from '@/lib/moderation/describe-target';

interface TargetPreviewProps {
  target: TargetSummary;
  trailing?: ReactNode;
}

/** The place or photo that a report is about, and who added it. */
export function TargetPreview({ target, trailing }: TargetPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CategoryThumbnail category={target.category} mediaId={target.mediaId} size={56} />
      <View style={styles.text}>
        <Text variant="rowTitle">{describeTarget(target)}</Text>
        <Text variant="caption">
          {joinFacts(
            t(`moderation.targetType.${target.type}`),
            t('moderation.addedBy', { name: describeMember(target.author) }),
          )}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
