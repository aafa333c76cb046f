import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components';
import { type Call, isFinalCallState } from '@/models/call';

import { CallChip } from './CallChip';

/** The number of chips that `SharingChip` and `MuteChips` show together. */
export function countStatusChips({ state, local, localTracks, remote }: Call): number {
  if (isFinalCallState(state)) return 0;
  return [localTracks.screen, local.isMuted, remote.isMuted].filter(Boolean).length;
}

export function SharingChip({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  return (
    call.localTracks.screen && <CallChip icon={ScreenShare} label={t('screenShare.sharing')} />
  );
}

export function LocalMuteChip({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  return call.local.isMuted && <CallChip icon={MicOff} label={t('call.localMuted')} />;
}

/** Says which side of an ongoing call cannot be heard. */
export function MuteChips({ call, name }: { call: Call; name: string }): ReactNode {
  const { t } = useTranslation();
  if (isFinalCallState(call.state)) return null;
  return (
    <>
      <LocalMuteChip call={call} />
      {call.remote.isMuted && <CallChip icon={MicOff} label={t('call.remoteMuted', { name })} />}
    </>
  );
}

/** Stands beside the contact's name where the chips do not fit. */
export function RemoteMuteIcon({ call, name }: { call: Call; name: string }): ReactNode {
  const { t } = useTranslation();
  if (isFinalCallState(call.state) || !call.remote.isMuted) return null;
  return (
    <View accessible role="img" aria-label={t('call.remoteMuted', { name })}>
      <Icon glyph={MicOff} color="callText" />
    </View>
  );
}
