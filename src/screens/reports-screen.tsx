import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenList, ReportQueue, SuspensionList } from '@/components/reports/moderation-lists';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { refreshModerationLists, reportGroupsQuery } from '@/lib/moderation/queries';

function refreshOnFocus(): void {
  void refreshModerationLists();
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<'queue' | 'hidden' | 'suspension'>('queue');
  const openCount = useQuery(reportGroupsQuery).data?.length;
  useFocusEffect(refreshOnFocus);

  return (
    <Screen hasCards>
      <ScreenHeader title={t('moderation.queue.title')} hasDivider={false} />
      <TabStrip
        tabs={[
          { value: 'queue', label: t('moderation.queue.tab') + (openCount ? ` ${openCount}` : '') },
          { value: 'hidden', label: t('moderation.hidden.tab') },
          { value: 'suspension', label: t('moderation.suspension.tab') },
        ]}
        value={listName}
        onChange={setListName}
      />
      <OfflineBanner />
      {listName === 'queue' && <ReportQueue />}
      {listName === 'hidden' && <HiddenList />}
      {listName === 'suspension' && <SuspensionList />}
    </Screen>
  );
}
