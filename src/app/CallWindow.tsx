import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';

import { DesignSystemProvider } from '@/components';
import { AccountContext } from '@/hooks/useAccount';
import { ServicesContext } from '@/hooks/useServices';
import { LockScreenCall } from '@/screens/call/LockScreenCall';

import type { Services } from './createServices';

/** The root component of the window above the lock screen. It must never mount a navigator. */
export function CallWindow({ services }: { services: Services }): ReactNode {
  const state = useStore(services.startup.store);
  const isReady = state.status === 'ready';

  // A call does not outlive its process, so a process that is still starting has none.
  useEffect(() => {
    if (!isReady) services.adapters.lockScreen?.closeCallWindow();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={state.account}>
        <DesignSystemProvider host={services}>
          <StatusBar barStyle="light-content" />
          <LockScreenCall />
        </DesignSystemProvider>
      </AccountContext>
    </ServicesContext>
  );
}
