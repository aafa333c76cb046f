import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Header, Notice, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import { isPassphraseLongEnough, normalizePassphrase } from '@/models/backup';
import type { MainScreenProps } from '@/navigation/routes';

import { SecretField } from './SecretField';
import { usePassphraseVisibility } from './usePassphraseVisibility';

/** Sets the first passphrase, which turns backup on, or changes it. */
export function BackupPassphraseScreen({
  navigation,
  route,
}: MainScreenProps<'BackupPassphrase'>): ReactNode {
  const { isFirstPassphrase } = route.params;
  const { t } = useTranslation();
  const { backup, backupScheduler } = useAccount();
  const showToast = useToast();
  const { isMasked, visibilityButton } = usePassphraseVisibility();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
  });

  const submitForm = handleSubmit(async ({ passphrase }) => {
    await backup.setPassphrase(passphrase);
    void backupScheduler.runDueBackup();
    // The user can have left during the key derivation, and must still see the code.
    if (navigation.isFocused()) navigation.goBack();
    if (isFirstPassphrase) navigation.navigate('BackupCode');
    else showToast(t('backup.passphrase.saved'));
  });
  const submission = useAsyncAction('backup.setPassphrase', () => submitForm());

  return (
    <Screen
      header={
        <Header
          title={t(isFirstPassphrase ? 'backup.passphrase.title' : 'backup.passphrase.change')}
          onBack={() => navigation.goBack()}
        />
      }
      actions={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <Button
            label={t(isFirstPassphrase ? 'backup.passphrase.turnOn' : 'common.save')}
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <Notice message={t('backup.passphraseWarning')} />
      <SecretField
        control={control}
        name="passphrase"
        rules={{
          deps: 'confirmation',
          validate: (input) => isPassphraseLongEnough(input) || t('errors.passphrase_too_short'),
        }}
        label={t('backup.passphrase.field')}
        hint={t('backup.passphrase.hint')}
        secureTextEntry={isMasked}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <SecretField
        control={control}
        name="confirmation"
        rules={{
          validate: (input, { passphrase }) =>
            normalizePassphrase(input) === normalizePassphrase(passphrase) ||
            t('backup.passphrase.mismatch'),
        }}
        label={t('backup.passphrase.confirmationField')}
        secureTextEntry={isMasked}
        onSubmitEditing={submission.run}
      />
      {visibilityButton}
    </Screen>
  );
}
