import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupCard, GroupRow } from '@/components/ui/group-card';
import type { Profile } from '@/lib/api/types';

export function SettingsCard({ profile }: { profile: Profile | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActiveMember = profile !== null && !profile.isSuspended;

  return (
    <GroupCard title={t('account.profile.settings')}>
      <GroupRow
        icon={Languages}
        label={t('account.language.title')}
        value={t('account.language.name')}
        onPress={() => navigation.navigate('Language')}
      />
      {isActiveMember && profile.email !== null && (
        <GroupRow
          icon={KeyRound}
          label={t('account.fields.password')}
          value={profile.hasPassword ? undefined : t('account.password.notSet')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      {isActiveMember && (
        <GroupRow
          icon={Ban}
          label={t('account.profile.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      )}
      <GroupRow
        icon={Info}
        label={t('account.profile.about')}
        onPress={() => navigation.navigate('About')}
      />
    </GroupCard>
  );
}
