import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { EmailField, PasswordField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { hasErrorCode } from '@/lib/api/errors';
import { emailSchema, enteredPasswordSchema } from '@/lib/auth/fields';
import { requestMail, signInWithPassword } from '@/lib/auth/sign-in';
import type { RootScreenProps } from '@/lib/navigation';
import { showWriteError } from '@/lib/toast';

const formSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

export function EmailSignInScreen({ navigation }: RootScreenProps<'EmailSignIn'>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({ mutationFn: signInWithPassword });
  const mail = useMutation({ mutationFn: requestMail });
  const pendingPurpose = mail.isPending ? mail.variables.purpose : null;

  function showError(error: Error, retry: () => void): void {
    if (hasErrorCode(error, 'invalid_credentials')) {
      form.setError('password', { message: t('account.email.wrongCredentials') });
    } else if (hasErrorCode(error, 'validation_failed')) {
      form.setError('email', { message: t('account.fields.invalidEmail') });
    } else {
      showWriteError(error, retry);
    }
  }

  const submit = form.handleSubmit((values): void =>
    signIn.mutate(values, { onError: (error) => showError(error, submit) }),
  );

  async function sendLink(purpose: 'signIn' | 'passwordReset'): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    mail.mutate(
      { purpose, email },
      { onError: (error) => showError(error, () => sendLink(purpose)) },
    );
  }

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('account.signIn.withEmail')} />
      <ScreenBody>
        <EmailField
          autoFocus
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('account.email.sendLink')}
          isLoading={pendingPurpose === 'signIn'}
          onPress={() => sendLink('signIn')}
        />
        <View style={styles.separator}>
          <View style={styles.line} />
          <Text variant="caption" isCentered style={styles.separatorLabel}>
            {t('account.email.orPassword')}
          </Text>
          <View style={styles.line} />
        </View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.fields.password')}
          onSubmitEditing={submit}
        />
        <Button label={t('account.signIn.action')} isLoading={signIn.isPending} onPress={submit} />
        <View style={styles.links}>
          <Button
            variant="text"
            label={t('account.email.forgotPassword')}
            isLoading={pendingPurpose === 'passwordReset'}
            onPress={() => sendLink('passwordReset')}
          />
          <Button
            variant="text"
            label={t('account.registration.title')}
            onPress={() => navigation.navigate('Registration', { email: form.getValues('email') })}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLabel: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: -spacing.sm,
  },
});
