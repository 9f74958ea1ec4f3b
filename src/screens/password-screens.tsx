import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordForm } from '@/components/auth/password-form';
import { StepIntro } from '@/components/auth/step-intro';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getProfile } from '@/lib/auth/session';
import { finishSignInStep } from '@/lib/auth/sign-in-prompt';
import type { RootScreenProps } from '@/lib/navigation';

export function ChangePasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  // Read once, so that the form keeps its fields when the session expires or the password is set.
  const [hasPassword] = useState(() => getProfile()?.hasPassword ?? false);
  const hasRecentSignIn = route.params?.hasRecentSignIn ?? false;
  const asksCurrentPassword = hasPassword && !hasRecentSignIn;
  const message = t(
    hasRecentSignIn ? 'account.password.resetMessage' : 'account.password.firstMessage',
  );

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('account.fields.password')} />
      <PasswordForm
        intro={!asksCurrentPassword && <StepIntro icon={KeyRound} message={message} />}
        asksCurrentPassword={asksCurrentPassword}
        onSaved={navigation.goBack}
      />
    </Screen>
  );
}

/** The step after a sign-in that began with "Forgot password". */
export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('account.fields.newPassword')} />
      <PasswordForm
        intro={<StepIntro icon={KeyRound} message={t('account.password.resetMessage')} />}
        asksCurrentPassword={false}
        onSaved={finishSignInStep}
      />
    </Screen>
  );
}
