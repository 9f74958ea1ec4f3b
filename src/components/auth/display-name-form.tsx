import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { saveProfile } from '@/lib/auth/account';
import { displayNameSchema } from '@/lib/auth/fields';
import { getProfile } from '@/lib/auth/session';
import { showWriteError } from '@/lib/toast';

import { DisplayNameField } from './account-fields';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  intro?: ReactNode;
  submitLabel: string;
  onSaved: (displayName: string) => void;
}

export function DisplayNameForm({ intro, submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: getProfile()?.displayName ?? '' },
  });
  const save = useMutation({ mutationFn: saveProfile });
  const submit = handleSubmit((values): void =>
    save.mutate(values, {
      onSuccess: () => onSaved(values.displayName),
      onError: (error) => showWriteError(error, submit),
    }),
  );

  return (
    <ScreenBody footer={<Button label={submitLabel} isLoading={save.isPending} onPress={submit} />}>
      {intro}
      <DisplayNameField
        autoFocus
        control={control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </ScreenBody>
  );
}
