import { useIsFocused } from '@react-navigation/native';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, LoadingState, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useReloadOnReconnect } from '@/hooks/useReloadOnReconnect';
import { getErrorMessage } from '@/locales/getErrorMessage';
import type { MainScreenProps } from '@/navigation/routes';
import { CodeScanner } from '@/screens/invites/CodeScanner';

import { LinkDesktopForm } from './LinkDesktopForm';

function ScannedCode({ code, onRescan }: { code: string; onRescan: () => void }): ReactNode {
  const { t } = useTranslation();
  const { desktops } = useAccount();
  const openCode = useCallback(() => desktops.openCode(code), [code, desktops]);
  const [result, reload] = useAsyncResult('desktops.openCode', openCode);
  useReloadOnReconnect(result, reload);

  switch (result.status) {
    case 'loading':
      return <LoadingState message={t('desktops.link.loading')} />;
    case 'loaded':
      return <LinkDesktopForm invite={result.value} onInvalidated={reload} />;
    case 'failed':
      return (
        <EmptyState
          icon={MonitorOff}
          title={t('desktops.link.failureTitle')}
          message={getErrorMessage(t, result.error)}
        >
          <Button label={t('desktops.link.scanAgain')} icon={ScanQrCode} onPress={onRescan} />
        </EmptyState>
      );
  }
}

/** It takes no route parameters, so a code can reach it only through the camera. */
export function LinkDesktopScreen({ navigation }: MainScreenProps<'LinkDesktop'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [code, setCode] = useState<string | null>(null);
  return (
    <Screen header={<Header title={t('desktops.add')} onBack={() => navigation.goBack()} />}>
      {code === null && isFocused && <CodeScanner onScan={setCode} />}
      {code !== null && <ScannedCode code={code} onRescan={() => setCode(null)} />}
    </Screen>
  );
}
