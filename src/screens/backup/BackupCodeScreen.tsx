import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText, Button, EmptyState, Header, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MainScreenProps } from '@/navigation/routes';

import { BackupCodeCard } from './BackupCodeCard';

/** The last step of turning backup on. */
export function BackupCodeScreen({ navigation }: MainScreenProps<'BackupCode'>): ReactNode {
  const { t } = useTranslation();
  const code = useStore(useAccount().backup.store, ({ status }) => status?.code);
  return (
    <Screen
      header={<Header title={t('backup.code.title')} onBack={() => navigation.goBack()} />}
      actions={<Button label={t('backup.code.confirm')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState icon={PenLine} title={t('backup.code.heading')}>
        {code !== undefined && <BackupCodeCard code={code} />}
        <AppText color="textMuted" isCentered>
          {t('backup.code.message')}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
