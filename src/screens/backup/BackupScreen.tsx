import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Button,
  ConfirmSheet,
  EmptyState,
  Header,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  SwitchRow,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import type { MainScreenProps } from '@/navigation/routes';

import { BackupCodeCard } from './BackupCodeCard';
import { BackupControls } from './BackupControls';
import { BackupResult } from './BackupResult';
import { BackupWarnings } from './BackupWarnings';

export function BackupScreen({ navigation }: MainScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const isReplaced = useIsReplaced();
  const { status, progress, isDeletionPending } = useStore(backup.store);
  const [isConfirmingTurnOff, setIsConfirmingTurnOff] = useState(false);
  const openPassphraseForm = (): void =>
    navigation.navigate('BackupPassphrase', { isFirstPassphrase: !status });

  const header = <Header title={t('backup.title')} onBack={() => navigation.goBack()} />;

  if (isReplaced) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Smartphone}
          title={t('chats.banners.replaced.title')}
          message={t('backup.replaced')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <RowGroup>
        <SwitchRow
          title={t('backup.switch')}
          subtitle={t('backup.schedule')}
          isOn={status !== null}
          onChange={(isOn) => (isOn ? openPassphraseForm() : setIsConfirmingTurnOff(true))}
        />
      </RowGroup>
      {isDeletionPending && <Notice tone="info" message={t('backup.off.deletionPending')} />}
      {status ? (
        <>
          {!progress && <BackupResult status={status} />}
          <BackupControls progress={progress} />
          {!progress && <BackupWarnings status={status} />}
          <SectionTitle>{t('backup.code.title')}</SectionTitle>
          <BackupCodeCard code={status.code} hint={t('backup.code.hint')} />
          <Notice message={t('backup.passphraseWarning')} />
          <RowGroup>
            <Row
              icon={KeyRound}
              title={t('backup.passphrase.change')}
              onPress={openPassphraseForm}
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon={CloudUpload}
          title={t('backup.off.title')}
          message={t('backup.off.message')}
        >
          <Button label={t('backup.off.setUp')} onPress={openPassphraseForm} />
        </EmptyState>
      )}
      {isConfirmingTurnOff && (
        <ConfirmSheet
          title={t('backup.turnOff.title')}
          message={t('backup.turnOff.message')}
          confirmLabel={t('backup.turnOff.confirm')}
          onConfirm={() => backup.disableBackup()}
          onClose={() => setIsConfirmingTurnOff(false)}
        />
      )}
    </Screen>
  );
}
