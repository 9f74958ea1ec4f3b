import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/components/auth/display-name-form';
import { StepIntro } from '@/components/auth/step-intro';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { finishSignInStep } from '@/lib/auth/sign-in-prompt';
import type { RootScreenProps } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';

/** The step after a new member's first sign-in. */
export function ChooseDisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('account.name.chooseTitle')} />
      <DisplayNameForm
        intro={<StepIntro icon={PawPrint} message={t('account.name.chooseMessage')} />}
        submitLabel={t('account.continue')}
        onSaved={(displayName) => {
          showSuccessToast(t('account.signIn.welcome', { displayName }));
          finishSignInStep();
        }}
      />
    </Screen>
  );
}

export function EditDisplayNameScreen({
  navigation,
}: RootScreenProps<'EditDisplayName'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading="back" title={t('account.name.editTitle')} />
      <DisplayNameForm
        submitLabel={t('common.save')}
        onSaved={() => {
          showSuccessToast(t('account.name.saved'));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
