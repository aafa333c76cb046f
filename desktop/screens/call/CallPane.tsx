import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components';
import { getContactName } from '@/locales/getContactName';
import type { Call } from '@/models/call';
import { FIXED_TEXT_MAX_FONT_SCALE, useCallLayout } from '@/screens/call/views/callLayout';
import { useAutoDismiss } from '@/screens/call/views/useAutoDismiss';
import { CallWithScreenShare } from '@/screens/screenShare/views/CallWithScreenShare';
import { ControlBanner } from '@/screens/screenShare/views/ControlBanner';

import { useDesktopAccount, useDesktopServices } from '../../hooks/useDesktop';
import { useDesktopCallActions } from '../../hooks/useDesktopCallActions';
import { OwnScreenView } from './OwnScreenView';
import { RemoteInputLayer } from './RemoteInputLayer';
import { useUnloadGuard } from './useUnloadGuard';

/** The current call, in the phone's own call views. */
export function CallPane({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { VideoView } = useDesktopServices().adapters;
  const { auth, calls, contacts, screenShare } = useDesktopAccount();
  const isOnline = useStore(auth.store, (state) => state.isOnline);
  const shareState = useStore(screenShare.store);
  const contactName = getContactName(
    t,
    useStore(contacts.store, () => contacts.getContact(call.contactId)),
  );
  const actions = useDesktopCallActions(call);
  const hasSpaceForHint = useCallLayout() !== 'landscape';
  useAutoDismiss(calls, call, true);
  useUnloadGuard(call);

  const { share } = shareState;
  const isControlling = share?.controlState === 'granted';
  const viewProps = { call, contactName, actions, VideoView, isOnline, recordsCalls: false };
  if (share?.sharer === 'me') return <OwnScreenView {...viewProps} share={share} />;
  return (
    <>
      {isControlling && (
        <ControlBanner sharer="them" name={contactName} onStop={() => screenShare.stopControl()} />
      )}
      <CallWithScreenShare
        {...viewProps}
        shareState={shareState}
        shareActions={screenShare}
        onSwitchToVoice={() => calls.switchMode('voice')}
        // Remounting for each grant moves the focus to the picture, and discards pending scrolling.
        pictureOverlay={
          <RemoteInputLayer
            key={share?.grantId}
            contactName={contactName}
            isControlling={isControlling}
          />
        }
        pictureHint={
          hasSpaceForHint && (
            <AppText
              variant="caption"
              color="callTextMuted"
              isCentered
              maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
            >
              {t(`desktopClient.sharing.${isControlling ? 'controlHint' : 'pointingHint'}`)}
            </AppText>
          )
        }
      />
    </>
  );
}
