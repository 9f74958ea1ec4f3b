import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';
import { savePassword } from '@/lib/auth/account';
import { enteredPasswordSchema, newPasswordSchema } from '@/lib/auth/fields';
import { getProfile } from '@/lib/auth/session';
import { requestMail } from '@/lib/auth/sign-in';
import { askConfirmation } from '@/lib/dialog';
import { describeError } from '@/lib/i18n/describe-error';
import { showSuccessToast, showWriteError } from '@/lib/toast';

import { PasswordField } from './account-fields';

function createFormSchema(asksCurrentPassword: boolean) {
  const currentPassword: z.ZodType<string | undefined, string> = asksCurrentPassword
    ? enteredPasswordSchema
    : z.string().transform(() => undefined);
  return z.object({ currentPassword, password: newPasswordSchema });
}

interface PasswordFormProps {
  intro?: ReactNode;
  asksCurrentPassword: boolean;
  onSaved: () => void;
}

export function PasswordForm({
  intro,
  asksCurrentPassword,
  onSaved,
}: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createFormSchema(asksCurrentPassword)),
    defaultValues: { currentPassword: '', password: '' },
  });
  const save = useMutation({ mutationFn: savePassword });
  const mail = useWrite(requestMail);

  const submit = handleSubmit((values): void =>
    save.mutate(values, {
      onSuccess: () => {
        showSuccessToast(t('account.password.saved'));
        onSaved();
      },
      onError: (error) => {
        if (!hasErrorCode(error, 'wrong_password')) showWriteError(error, submit);
        else if (asksCurrentPassword)
          setError('currentPassword', { message: describeError(error) });
        else void offerMailedCode();
      },
    }),
  );

  /** Without the current password, the server needs a recent sign-in. */
  async function offerMailedCode(): Promise<void> {
    const email = getProfile()?.email;
    if (!email) return;
    const isConfirmed = await askConfirmation({
      title: t('account.password.proofTitle'),
      message: t('account.password.proofMessage', { email }),
      confirmLabel: t('account.password.sendCode'),
    });
    if (isConfirmed) mail.mutate({ purpose: 'passwordReset', email });
  }

  const isPending = save.isPending || mail.isPending;
  return (
    <ScreenBody
      footer={<Button label={t('account.password.save')} isLoading={isPending} onPress={submit} />}
    >
      {intro}
      {asksCurrentPassword && (
        <PasswordField
          autoFocus
          control={control}
          name="currentPassword"
          label={t('account.fields.currentPassword')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        autoFocus={!asksCurrentPassword}
        control={control}
        name="password"
        label={t('account.fields.newPassword')}
        onSubmitEditing={submit}
      />
      <Text variant="caption">{t('account.password.otherDevices')}</Text>
      {asksCurrentPassword && (
        <Button
          variant="text"
          label={t('account.email.forgotPassword')}
          onPress={offerMailedCode}
        />
      )}
    </ScreenBody>
  );
}
