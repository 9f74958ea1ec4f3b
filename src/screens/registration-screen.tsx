import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DisplayNameField, EmailField, PasswordField } from '@/components/auth/account-fields';
import { LegalNotice } from '@/components/auth/legal-notice';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { hasErrorCode } from '@/lib/api/errors';
import { displayNameSchema, emailSchema, newPasswordSchema } from '@/lib/auth/fields';
import { requestMail } from '@/lib/auth/sign-in';
import type { RootScreenProps } from '@/lib/navigation';
import { showWriteError } from '@/lib/toast';

const formSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegistrationScreen({ route }: RootScreenProps<'Registration'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const mail = useMutation({ mutationFn: requestMail });

  function showError(error: Error): void {
    // The other fields have passed the same rules as the server's.
    if (hasErrorCode(error, 'validation_failed')) {
      setError('email', { message: t('account.fields.invalidEmail') });
    } else {
      showWriteError(error, submit);
    }
  }

  const submit = handleSubmit((values): void =>
    mail.mutate({ purpose: 'registration', ...values }, { onError: showError }),
  );

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('account.registration.title')} />
      <ScreenBody
        footer={
          <Button label={t('account.continue')} isLoading={mail.isPending} onPress={submit} />
        }
      >
        <DisplayNameField
          autoFocus
          control={control}
          name="displayName"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('account.fields.password')}
          onSubmitEditing={submit}
        />
        <LegalNotice />
      </ScreenBody>
    </Screen>
  );
}
