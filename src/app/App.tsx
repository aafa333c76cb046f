import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';

import { DesignSystemProvider, ErrorBoundary } from '@/components';
import { AccountContext } from '@/hooks/useAccount';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/models/AppError';
import { MainNavigator } from '@/navigation/MainNavigator';
import { OnboardingNavigator } from '@/navigation/OnboardingNavigator';
import { FailureScreen } from '@/screens/onboarding/FailureScreen';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';
import { ProfilePhotoProvider } from '@/screens/profilePhoto/ProfilePhotoProvider';

import type { Services } from './createServices';

function AppContent(): ReactNode {
  const { crashLog, startup } = useServices();
  const state = useStore(startup.store);

  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <FailureScreen
          error={state.error}
          showsReinstallAdvice={hasErrorCode(state.error, 'storage_corrupt')}
          onRetry={() => crashLog.runInBackground('startup.load', startup.loadIdentity())}
        />
      );
    case 'no_identity':
      return <OnboardingNavigator />;
    case 'ready':
      return (
        <AccountContext value={state.account}>
          <ProfilePhotoProvider>
            <MainNavigator />
          </ProfilePhotoProvider>
        </AccountContext>
      );
  }
}

interface AppProps {
  services: Services;
}

/** The root component of the phone app. The entry point creates and starts `services`. */
export function App({ services }: AppProps): ReactNode {
  useEffect(() => services.inviteLinks.loadInitialLink(), [services]);

  return (
    <ServicesContext value={services}>
      <DesignSystemProvider host={services}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary
          onError={(error) => services.crashLog.recordError('ui.render', error)}
          renderFallback={(error, retry) => <FailureScreen error={error} onRetry={retry} />}
        >
          <AppContent />
        </ErrorBoundary>
      </DesignSystemProvider>
    </ServicesContext>
  );
}
