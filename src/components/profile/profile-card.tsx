import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { GroupCard } from '@/components/ui/group-card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { Profile } from '@/lib/api/types';
import { formatDateTime, formatNumber } from '@/lib/i18n/format';
import { contributionsQuery } from '@/lib/places/queries';

function Statistic({ name, count }: { name: 'places' | 'photos' | 'confirmed'; count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.statistic}>
      <Text variant="header" color={count === undefined ? colors.textCaption : colors.primary}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="caption" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`account.profile.${name}`, { count: count ?? 0 })}
      </Text>
    </View>
  );
}

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contributions } = useQuery(contributionsQuery);
  const month = formatDateTime(new Date(profile.createdAt), { month: 'long', year: 'numeric' });

  return (
    <GroupCard>
      <View style={styles.identity}>
        <Avatar name={profile.displayName ?? '?'} size={56} />
        <View style={styles.names}>
          <Text variant="subtitle">{profile.displayName ?? t('account.profile.noName')}</Text>
          <Text variant="caption">{t('account.profile.memberSince', { month })}</Text>
          {profile.role === 'moderator' && (
            <Badge icon={ShieldCheck} tone="success" label={t('account.profile.moderator')} />
          )}
        </View>
        {!profile.isSuspended && (
          <IconButton
            icon={Pencil}
            color={colors.primary}
            label={t('account.name.editTitle')}
            onPress={() => navigation.navigate('EditDisplayName')}
            style={styles.edit}
          />
        )}
      </View>
      <View style={styles.statistics}>
        <Statistic name="places" count={contributions?.places.length} />
        <Statistic name="photos" count={contributions?.photos.length} />
        <Statistic name="confirmed" count={contributions?.confirmationCount} />
      </View>
    </GroupCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  names: { flex: 1, gap: 2 },
  edit: { marginHorizontal: -spacing.md },
  statistics: {
    flexDirection: 'row',
    marginTop: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  statistic: { flex: 1, alignItems: 'center' },
});
