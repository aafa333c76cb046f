import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ErrorBoundary } from '@/components';
import { FailureScreen } from '@/screens/onboarding/FailureScreen';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';

import {
  DesktopAccountContext,
  DesktopServicesContext,
  useDesktopAccount,
  useDesktopServices,
} from './hooks/useDesktop';
import { LinkPage } from './screens/link/LinkPage';
import { MainWindow } from './screens/MainWindow';
import { MessagePage } from './screens/MessagePage';
import type { DesktopServices } from './services/createDesktopServices';

function AccountContent(): ReactNode {
  const state = useStore(useDesktopAccount().phoneLink.store);
  return state.status === 'linked' ? <MainWindow /> : <LinkPage state={state} />;
}

function AppContent(): ReactNode {
  const { t } = useTranslation();
  const { crashLog, startup } = useDesktopServices();
  const state = useStore(startup.store);
  const loadIdentity = (): void => crashLog.runInBackground('startup.load', startup.loadIdentity());

  switch (state.status) {
    case 'loading':
    case 'no_identity':
      return <LaunchScreen />;
    case 'failed':
      return <FailureScreen error={state.error} onRetry={() => location.reload()} />;
    case 'erased':
      return (
        <MessagePage
          icon={Unlink}
          title={t('desktopClient.erased.title')}
          message={t(`desktopClient.erased.${state.cause}`)}
        >
          <Button label={t('desktopClient.erased.linkAgain')} icon={Link} onPress={loadIdentity} />
        </MessagePage>
      );
    case 'ready':
      return (
        <DesktopAccountContext value={state.account}>
          <AccountContent />
        </DesktopAccountContext>
      );
  }
}

/** The root component of the desktop client, below `DesignSystemProvider`. */
export function DesktopApp({ services }: { services: DesktopServices }): ReactNode {
  return (
    <DesktopServicesContext value={services}>
      <ErrorBoundary
        onError={(error) => services.crashLog.recordError('ui.render', error)}
        renderFallback={(error, retry) => <FailureScreen error={error} onRetry={retry} />}
      >
        <AppContent />
      </ErrorBoundary>
    </DesktopServicesContext>
  );
}
