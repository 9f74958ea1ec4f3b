import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow, GroupCard } from '@/components/ui/group-card';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import type { Language } from '@/lib/api/types';
import { saveProfile } from '@/lib/auth/account';
import { LANGUAGES } from '@/lib/i18n';
import { chooseLanguage } from '@/lib/i18n/language';
import { showToast } from '@/lib/toast';

export function LanguageScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const profile = useProfile();
  // The scope sends quick successive choices in order.
  const save = useMutation({ mutationFn: saveProfile, scope: { id: 'language' } });

  function saveMailLanguage(language: Language): void {
    const retry = () => saveMailLanguage(language);
    const onError = () =>
      showToast(i18n.t('account.language.notSaved'), {
        label: i18n.t('common.retry'),
        onPress: retry,
      });
    save.mutate({ language }, { onError });
  }

  async function selectLanguage(language: Language): Promise<void> {
    await chooseLanguage(language);
    if (profile && !profile.isSuspended) saveMailLanguage(language);
  }

  return (
    <Screen hasCards>
      <ScreenHeader leading="back" title={t('account.language.title')} />
      <ScreenBody>
        <GroupCard>
          <View role="radiogroup" aria-label={t('account.language.title')}>
            {LANGUAGES.map((language) => (
              <RadioRow
                key={language}
                label={t('account.language.name', { lng: language })}
                isChecked={language === i18n.language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </GroupCard>
        {profile && <Text variant="caption">{t('account.language.mailHint')}</Text>}
      </ScreenBody>
    </Screen>
  );
}
