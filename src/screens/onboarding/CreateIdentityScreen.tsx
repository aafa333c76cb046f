import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Header, IconBadge, Screen } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { OnboardingScreenProps } from '@/navigation/routes';
import { LabelField } from '@/screens/contacts/LabelField';
import { spacing, useTheme } from '@/theme';

export function CreateIdentityScreen({
  navigation,
}: OnboardingScreenProps<'CreateIdentity'>): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { startup } = useServices();
  const [label, setLabel] = useState('');
  const creation = useAsyncAction('identity.create', () => startup.createIdentity(label));

  return (
    <Screen
      header={<Header title={t('onboarding.createIdentity')} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          label={t('onboarding.continue')}
          isBusy={creation.isPending}
          onPress={creation.run}
        />
      }
      contentStyle={styles.content}
    >
      {!hasLargeText && (
        <>
          <IconBadge icon={UserRound} size={96} />
          <AppText role="heading" variant="heading" isCentered>
            {t('onboarding.labelTitle')}
          </AppText>
        </>
      )}
      <LabelField
        label={t('onboarding.labelField')}
        hint={t('onboarding.labelHint')}
        errorMessage={creation.errorMessage}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={() => creation.run()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xl } });
