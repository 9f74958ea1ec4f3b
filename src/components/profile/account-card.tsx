import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupCard, GroupRow } from '@/components/ui/group-card';
import { Text } from '@/components/ui/text';
import { useOwnUploads } from '@/hooks/use-uploads';
import { useWrite } from '@/hooks/use-write';
import type { Profile } from '@/lib/api/types';
import { deleteAccount, downloadData, signOut } from '@/lib/auth/account';
import { askConfirmation } from '@/lib/dialog';
import { showSuccessToast, showToast } from '@/lib/toast';

export function AccountCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const uploadCount = useOwnUploads().length;
  const download = useWrite(async () => {
    if (await downloadData()) showSuccessToast(t('account.profile.downloaded'));
  });
  const deletion = useWrite(async () => {
    await deleteAccount(profile.id);
    showSuccessToast(t('account.deletion.done'));
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed =
      uploadCount === 0 ||
      (await askConfirmation({
        title: t('account.signOut.uploadsTitle', { count: uploadCount }),
        message: t('account.signOut.uploadsMessage', { count: uploadCount }),
        confirmLabel: t('account.signOut.confirm'),
      }));
    if (!isConfirmed) return;
    await signOut();
    showToast(t('account.signOut.done'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      notes: [t('account.deletion.removed'), t('account.deletion.kept')],
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <GroupCard title={t('account.profile.account')}>
      {profile.email !== null && <Text variant="caption">{profile.email}</Text>}
      <GroupRow
        icon={Download}
        label={t('account.profile.download')}
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
      <GroupRow icon={LogOut} label={t('account.signOut.action')} onPress={confirmSignOut} />
      <GroupRow
        isDestructive
        icon={Trash2}
        label={t('account.deletion.action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </GroupCard>
  );
}
