import { useQuery } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPhotoGrid } from '@/components/contributions/own-photo-grid';
import { OwnPlaceList } from '@/components/contributions/own-place-list';
import { EmptyState } from '@/components/ui/list-states';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useProfile } from '@/hooks/use-profile';
import { useOwnUploads } from '@/hooks/use-uploads';
import { promptSignIn } from '@/lib/auth/sign-in-prompt';
import { contributionsQuery } from '@/lib/places/queries';

const UPLOAD_KIND_BY_TAB = { places: 'place', photos: 'photo' } as const;

type Tab = keyof typeof UPLOAD_KIND_BY_TAB;

function Contributions(): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<Tab>('places');
  const { data: contributions } = useQuery(contributionsQuery);
  const uploads = useOwnUploads();

  function createTab(tab: Tab): { value: Tab; label: string } {
    const ownUploads = uploads.filter(({ kind }) => kind === UPLOAD_KIND_BY_TAB[tab]);
    // After a lost response, an item is both on the server and in the queue.
    const ids = new Set([...ownUploads, ...(contributions?.[tab] ?? [])].map(({ id }) => id));
    const name = t(`contribute.mine.${tab}`);
    return { value: tab, label: ids.size > 0 ? `${name} ${ids.size}` : name };
  }

  return (
    <Screen hasCards>
      <ScreenHeader title={t('contribute.mine.title')} hasDivider={false} />
      <TabStrip
        tabs={[createTab('places'), createTab('photos')]}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      <OfflineBanner />
      {selectedTab === 'places' ? <OwnPlaceList /> : <OwnPhotoGrid />}
    </Screen>
  );
}

/** A guest cannot open this tab, but a session can expire while it is open. */
function SignedOutState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('contribute.mine.title')} />
      <EmptyState
        icon={LogIn}
        title={t('account.signIn.title.contributions')}
        message={t('contribute.mine.signedOutMessage')}
        action={{ label: t('contribute.signIn'), onPress: () => promptSignIn('contributions') }}
      />
    </Screen>
  );
}

export function ContributionsScreen(): ReactNode {
  const profile = useProfile();
  return profile ? <Contributions key={profile.id} /> : <SignedOutState />;
}
