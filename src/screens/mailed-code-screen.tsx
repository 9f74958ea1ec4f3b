import { useMutation } from '@tanstack/react-query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CodeInput } from '@/components/auth/code-input';
import { StepIntro } from '@/components/auth/step-intro';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';
import { CODE_LENGTH } from '@/lib/auth/fields';
import {
  challengeStore,
  discardChallenge,
  requestMail,
  signInWithMailedProof,
  type MailChallenge,
} from '@/lib/auth/sign-in';
import { i18n } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { showSuccessToast } from '@/lib/toast';

function describeCodeError(error: Error): string {
  if (!hasErrorCode(error, 'invalid_credentials')) return describeError(error);
  return i18n.t(error.details.reason === 'expired' ? 'account.code.expired' : 'account.code.wrong');
}

function CodeForm({ challengeId, request }: MailChallenge): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: signInWithMailedProof,
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_credentials')) setCode('');
    },
  });
  const resend = useWrite(async () => {
    await requestMail(request);
    showSuccessToast(t('account.code.resent'));
  });

  function changeCode(newCode: string): void {
    if (verify.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verify.mutate({ challengeId, code: newCode });
    else verify.reset();
  }

  return (
    <ScreenBody>
      <StepIntro
        icon={MailOpen}
        message={t(`account.code.sent.${request.purpose}`, { email: request.email })}
      />
      <Field
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={verify.error ? describeCodeError(verify.error) : undefined}
      >
        <CodeInput code={code} isInvalid={verify.isError} onChange={changeCode} />
      </Field>
      <Button
        label={t('account.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verify.isPending}
        onPress={() => verify.mutate({ challengeId, code })}
      />
      <Button
        variant="text"
        label={t('account.code.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </ScreenBody>
  );
}

export function MailedCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const challenge = useStore(challengeStore, (state) => state.challenge);
  useEffect(() => discardChallenge, []);

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('account.code.title')} />
      {challenge && <CodeForm key={challenge.challengeId} {...challenge} />}
    </Screen>
  );
}
