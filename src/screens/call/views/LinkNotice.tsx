import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '@/models/call';

import type { CallActions } from './CallActions';
import { CallNotice } from './CallNotice';

interface LinkNoticeProps {
  call: Call;
  actions: CallActions;
  /** Rendered while the link needs no notice, because a small window fits only one. */
  fallback: ReactNode;
}

/** Explains an interrupted link, or offers the next lighter mode on a weak one. */
export function LinkNotice({
  call: { state, suggestion },
  actions,
  fallback,
}: LinkNoticeProps): ReactNode {
  const { t } = useTranslation();
  const onPress = suggestion === 'economy' ? actions.switchToEconomy : actions.switchToPushToTalk;
  if (suggestion && onPress) {
    return (
      <CallNotice
        message={t(`call.suggestions.${suggestion}.message`)}
        action={{ label: t(`call.suggestions.${suggestion}.action`), onPress }}
      />
    );
  }
  return state === 'reconnecting' ? <CallNotice message={t('call.reconnectingHint')} /> : fallback;
}
