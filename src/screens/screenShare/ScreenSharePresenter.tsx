import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';
import type { ScreenShare } from '@/models/screenShare';
import { TopBarLayout } from '@/screens/call/views/TopBar';

import { AccessibilitySetupSheet } from './views/AccessibilitySetupSheet';
import { ControlBanner } from './views/ControlBanner';
import { ControlRequestSheet } from './views/ControlRequestSheet';
import { PointerMarker } from './views/PointerMarker';

function ConsentSheet({ share, contact }: { share: ScreenShare; contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { inputInjector } = useServices().adapters;
  const { screenShare } = useAccount();
  const runTask = useRunTask();

  if (share.isAwaitingPermission && inputInjector) {
    return (
      <AccessibilitySetupSheet
        name={getContactName(t, contact)}
        onOpenSettings={(page) =>
          runTask('screenShare.openSettings', inputInjector.openSettings(page))
        }
        onClose={() => screenShare.denyControl()}
      />
    );
  }
  return (
    <ControlRequestSheet
      key={share.requestNumber}
      contact={contact}
      isRepeated={share.requestNumber > 1}
      actions={screenShare}
    />
  );
}

/** The viewer's marker, on a phone that cannot draw it above other apps. */
function InAppPointer(): ReactNode {
  const pointer = useStore(useAccount().screenShare.store, (state) => state.pointer);
  // The keyboard shrinks the parent, but `pointer` is relative to the whole screen.
  const { width, height } = useWindowDimensions();
  if (!pointer) return null;
  return (
    <View style={[styles.pointerLayer, { width, height }]}>
      <PointerMarker key={`${pointer.x},${pointer.y}`} point={pointer} />
    </View>
  );
}

/** Wraps the main stack. Shows the Stop banner, the consent sheets and the marker on any screen. */
export function ScreenSharePresenter({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { calls, screenShare } = useAccount();
  const share = useStore(screenShare.store, (state) => state.share);
  const contact = useContact(useStore(calls.store, (state) => state.call?.contactId));
  const banner = share?.controlState === 'granted' && (
    <ControlBanner
      sharer={share.sharer}
      name={getContactName(t, contact)}
      onStop={() => screenShare.stopControl()}
    />
  );

  return (
    <>
      <TopBarLayout bar={banner}>{children}</TopBarLayout>
      {share?.sharer === 'me' && <InAppPointer />}
      {share?.sharer === 'me' && share.controlState === 'requested' && contact && (
        <ConsentSheet share={share} contact={contact} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pointerLayer: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
