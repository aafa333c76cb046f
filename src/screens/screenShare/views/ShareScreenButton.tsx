import Eye from 'lucide-react-native/icons/eye';
import ScreenShareIcon from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconBadge, Sheet } from '@/components';
import { useRunTask } from '@/hooks/useRunTask';
import { type Call, isConnectedCallState } from '@/models/call';
import type { ScreenShareState } from '@/models/screenShare';
import { CallButton } from '@/screens/call/views/CallButton';

import type { ScreenShareActions } from './ScreenShareActions';

interface ShareScreenButtonProps {
  call: Call;
  shareState: ScreenShareState;
  actions: ScreenShareActions;
  onSwitchToVoice: () => void;
  onViewScreen: () => void;
}

/** Starts or stops this side's share, or returns to the other side's. */
export function ShareScreenButton({
  call,
  shareState: { share, captureRequest },
  actions,
  onSwitchToVoice,
  onViewScreen,
}: ShareScreenButtonProps): ReactNode {
  const { t } = useTranslation();
  const runTask = useRunTask();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const closeOffer = (): void => setIsOfferOpen(false);
  const startSharing = (): void => runTask('screenShare.start', actions.startSharing());

  function acceptOffer(): void {
    closeOffer();
    onSwitchToVoice();
    startSharing();
  }

  if (share?.sharer === 'them') {
    return <CallButton icon={Eye} label={t('screenShare.view')} onPress={onViewScreen} />;
  }
  if (share) {
    return (
      <CallButton
        isOn
        icon={ScreenShareOff}
        label={t('screenShare.stop')}
        onPress={() => actions.stopSharing()}
      />
    );
  }
  return (
    <>
      <CallButton
        icon={ScreenShareIcon}
        label={t('screenShare.start')}
        isDisabled={!isConnectedCallState(call.state) || captureRequest === 'pending'}
        onPress={() => (call.mode === 'economy' ? setIsOfferOpen(true) : startSharing())}
      />
      {isOfferOpen && (
        <Sheet
          title={t('screenShare.economy.title')}
          message={t('screenShare.economy.message')}
          illustration={<IconBadge icon={ScreenShareIcon} size={96} />}
          onClose={closeOffer}
        >
          <Button label={t('screenShare.economy.confirm')} onPress={acceptOffer} />
          <Button label={t('common.cancel')} variant="secondary" onPress={closeOffer} />
        </Sheet>
      )}
    </>
  );
}
