import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/profile/account-card';
import { GuestCard } from '@/components/profile/guest-card';
import { ProfileCard } from '@/components/profile/profile-card';
import { SettingsCard } from '@/components/profile/settings-card';
import { SuspensionNotice } from '@/components/profile/suspension-notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useProfile } from '@/hooks/use-profile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen hasCards>
      <ScreenHeader title={t('common.tabs.profile')} />
      <OfflineBanner />
      {/* The key scrolls back to the top when the account changes. */}
      <ScreenBody key={profile?.id} isInTab>
        {profile?.isSuspended && <SuspensionNotice />}
        {profile ? <ProfileCard profile={profile} /> : <GuestCard />}
        <SettingsCard profile={profile} />
        {profile && <AccountCard profile={profile} />}
      </ScreenBody>
    </Screen>
  );
}
