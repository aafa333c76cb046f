import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText, Button, EmptyState, Header, Notice, Screen, Sheet } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { hasErrorCode } from '@/models/AppError';
import type { OnboardingScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme';

import { ProgressCard } from './ProgressCard';
import { SecretField } from './SecretField';
import { useHasInterruptedRestore } from './useHasInterruptedRestore';
import { usePassphraseVisibility } from './usePassphraseVisibility';

function findInvalidField(error: unknown): 'code' | 'passphrase' | undefined {
  if (hasErrorCode(error, 'backup_code_malformed', 'backup_code_unknown')) return 'code';
  return hasErrorCode(error, 'passphrase_wrong') ? 'passphrase' : undefined;
}

export function RestoreScreen({ navigation }: OnboardingScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { restore } = useServices();
  const { progress } = useStore(restore.store);
  const hasInterruptedRestore = useHasInterruptedRestore();
  const { isMasked, visibilityButton } = usePassphraseVisibility();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', passphrase: '' },
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => restore.cancelRestore()),
    [navigation, restore],
  );

  const submitForm = handleSubmit(async ({ code, passphrase }) => {
    try {
      await restore.restoreBackup(code, passphrase);
    } catch (error) {
      const fieldName = findInvalidField(error);
      if (!fieldName) throw error;
      setError(fieldName, { message: getErrorMessage(t, error) }, { shouldFocus: true });
    }
  });
  const submission = useAsyncAction('restore.run', () => submitForm());
  const header = <Header title={t('backup.restore.title')} onBack={() => navigation.goBack()} />;

  if (progress && progress.phase !== 'opening') {
    return (
      <Screen key="progress" header={header}>
        <EmptyState icon={CloudDownload} title={t('backup.restore.progressTitle')}>
          <ProgressCard
            label={t(`backup.restore.${progress.phase}`)}
            fraction={progress.fraction}
          />
          <AppText color="textMuted" isCentered>
            {t('backup.restore.progressMessage')}
          </AppText>
        </EmptyState>
        <Button
          label={t('backup.run.stop')}
          variant="secondary"
          onPress={() => restore.cancelRestore()}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      actions={
        <>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('backup.restore.oldPhone')}
          </AppText>
          <Button
            label={t(progress ? 'backup.restore.opening' : 'backup.restore.start')}
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      {hasInterruptedRestore ? (
        <Notice tone="info" message={t('backup.restore.interrupted')} />
      ) : (
        <AppText color="textMuted">{t('backup.restore.intro')}</AppText>
      )}
      <SecretField
        control={control}
        name="code"
        rules={{ required: t('backup.restore.codeRequired') }}
        label={t('backup.restore.codeField')}
        hint={t('backup.restore.codeHint')}
        multiline={hasLargeText}
        numberOfLines={hasLargeText ? 3 : 1}
        submitBehavior="submit"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('passphrase')}
      />
      <SecretField
        control={control}
        name="passphrase"
        rules={{ required: t('backup.restore.passphraseRequired') }}
        label={t('backup.passphrase.field')}
        secureTextEntry={isMasked}
        onSubmitEditing={submission.run}
      />
      {visibilityButton}
      {submission.errorMessage !== undefined && (
        <Sheet
          title={t('backup.restore.failed')}
          message={submission.errorMessage}
          onClose={submission.clearError}
        >
          <Button label={t('common.close')} onPress={submission.clearError} />
        </Sheet>
      )}
    </Screen>
  );
}
