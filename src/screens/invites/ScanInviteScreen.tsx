import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components';
import type { MainScreenProps } from '@/navigation/routes';

import { CodeScanner } from './CodeScanner';

export function ScanInviteScreen({ navigation }: MainScreenProps<'ScanInvite'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Screen
      header={<Header title={t('invites.enter.scanCode')} onBack={() => navigation.goBack()} />}
    >
      {isFocused && <CodeScanner onScan={(link) => navigation.replace('AcceptInvite', { link })} />}
    </Screen>
  );
}
