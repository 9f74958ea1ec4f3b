import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { describeTarget } from '@/lib/moderation/describe-target';
import type { ModerationTarget } from '@/lib/moderation/report-groups';
import { navigationRef, openPlace } from '@/lib/navigation';

import { TargetPreview } from './target-preview';

interface TargetCardProps {
  target: ModerationTarget;
  badges: ReactNode;
  children: ReactNode;
  actions: ButtonProps[];
}

function openTarget({ type, id, placeId }: ModerationTarget): void {
  if (type === 'photo') navigationRef.navigate('PhotoViewer', { placeId, photoId: id });
  else openPlace(placeId);
}

/** A place or photo in a moderator's list, with the decisions that can be taken on it. */
export function TargetCard({ target, badges, children, actions }: TargetCardProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = actions.some((action) => action.isLoading);

  return (
    <View role="article" aria-label={describeTarget(target)} style={styles.card}>
      <Touchable onPress={() => openTarget(target)}>
        <TargetPreview
          target={target}
          trailing={<ChevronRight size={20} color={colors.textCaption} />}
        />
      </Touchable>
      {target.description !== '' && (
        <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {target.description}
        </Text>
      )}
      <View style={styles.row}>
        {badges}
        {target.isAuthorSuspended && (
          <Badge icon={UserX} label={t('moderation.suspension.badge')} />
        )}
      </View>
      {children}
      <View style={styles.row}>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            isDisabled={isBusy && !action.isLoading}
            style={styles.action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Equal halves while both labels fit; a longer label takes more, and then a row of its own.
  action: { flexGrow: 1, minWidth: '45%' },
});
