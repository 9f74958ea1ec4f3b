/** The fields that the account forms share, with the hints that autofill needs. */
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { colors } from '@/constants/theme';
import { DISPLAY_NAME_RULE, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/lib/auth/fields';

const PASSWORD_RULES = `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`;

interface AccountFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // The iOS keychain pairs a password only with a field of this type.
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.fields.displayName')}
      hint={t('account.fields.displayNameHint')}
      rule={DISPLAY_NAME_RULE}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="given-name"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: AccountFieldProps<Values, Output> & { label: string; isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={isNew ? t('account.fields.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={PASSWORD_RULES}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color={colors.textCaption}
          label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
