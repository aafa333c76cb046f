import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import { CallWindow } from '@/app/CallWindow';
import type { Services } from '@/app/createServices';

import type { FakeLockScreen } from '../../fakes/FakeLockScreen';

const WINDOW_STYLE: CSSProperties = { position: 'fixed', inset: 0, display: 'flex' };

interface CallWindowOverlayProps {
  lockScreen: FakeLockScreen;
  services: Services;
}

/** Stands in for Android's call activity, which covers the app with a second React root. */
export function CallWindowOverlay({ lockScreen, services }: CallWindowOverlayProps): ReactNode {
  const isOpen = useStore(lockScreen.store, (state) => state.isCallWindowOpen);
  if (!isOpen) return null;
  return (
    <section aria-label="Call window" style={WINDOW_STYLE}>
      <CallWindow services={services} />
    </section>
  );
}
