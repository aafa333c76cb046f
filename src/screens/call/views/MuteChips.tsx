import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Call, isFinalCallState } from '@/models/call';

import { CallChip } from './CallChip';

/** Says which side of an ongoing call cannot be heard. */
export function MuteChips({ call, name }: { call: Call; name: string }): ReactNode {
  const { t } = useTranslation();
  if (isFinalCallState(call.state)) return null;
  return (
    <>
      {call.local.isMuted && <CallChip icon={MicOff} label={t('call.localMuted')} />}
      {call.remote.isMuted && <CallChip icon={MicOff} label={t('call.remoteMuted', { name })} />}
    </>
  );
}
