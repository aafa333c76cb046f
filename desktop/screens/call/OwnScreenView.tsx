import ScreenShareIcon from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ScreenShare } from '@/models/screenShare';
import { CallButton } from '@/screens/call/views/CallButton';
import { CallChip } from '@/screens/call/views/CallChip';
import { CallFrame } from '@/screens/call/views/CallFrame';
import { CallHeader } from '@/screens/call/views/CallHeader';
import type { CallViewProps } from '@/screens/call/views/CallView';
import { LinkNotice } from '@/screens/call/views/LinkNotice';
import { MuteChips } from '@/screens/call/views/StatusChips';
import { OngoingCallControls } from '@/screens/call/views/OngoingCallControls';
import { SharedScreenSurface } from '@/screens/screenShare/views/SharedScreenSurface';
import { spacing } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';

interface OwnScreenViewProps extends CallViewProps {
  share: ScreenShare;
}

/** A page cannot draw over other windows, so the viewer's marker appears in this preview. */
export function OwnScreenView({
  call,
  contactName: name,
  actions,
  VideoView,
  share,
}: OwnScreenViewProps): ReactNode {
  const { t } = useTranslation();
  const { screenShare } = useDesktopAccount();
  const pointer = useStore(screenShare.store, (state) => state.pointer);
  const controls = (
    <OngoingCallControls call={call} actions={actions}>
      <CallButton
        isOn
        icon={ScreenShareOff}
        label={t('screenShare.stop')}
        onPress={() => screenShare.stopSharing()}
      />
    </OngoingCallControls>
  );
  return (
    <CallFrame controls={controls}>
      <View style={styles.header}>
        <CallChip icon={ScreenShareIcon} label={t('desktopClient.sharing.status', { name })} />
        <MuteChips call={call} name={name} />
        <View style={styles.indicators}>
          <CallHeader call={call} />
        </View>
      </View>
      <SharedScreenSurface
        share={share}
        track={call.localTracks.screen}
        pointer={pointer}
        label={t('desktopClient.sharing.preview')}
        VideoView={VideoView}
      />
      <LinkNotice call={call} actions={actions} fallback={null} />
    </CallFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  indicators: { flexGrow: 1, flexBasis: 260 },
});
