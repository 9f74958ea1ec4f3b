import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/group-card';
import { aboutQuery, openLink } from '@/lib/about';
import { showErrorToast } from '@/lib/toast';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const about = useQuery(aboutQuery);

  async function openMailApp(): Promise<void> {
    const { data, error } = about.data ? about : await about.refetch();
    if (data) openLink(`mailto:${data.contactEmail}`);
    else showErrorToast(error, openMailApp);
  }

  return (
    <GroupRow
      icon={Mail}
      label={t('account.about.contact')}
      value={about.data?.contactEmail}
      onPress={openMailApp}
    />
  );
}
