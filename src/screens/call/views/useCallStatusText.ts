import { useTranslation } from 'react-i18next';

import type { Call } from '@/models/call';

import { describeCallState } from './describeCallState';
import { useCallDuration } from './useCallDuration';

/** The call's state in words, followed by the running duration while the call is active. */
export function useCallStatusText(call: Call): string {
  const { t } = useTranslation();
  const duration = useCallDuration(call);
  const description = describeCallState(t, call);
  return call.state === 'active' ? t('call.withDuration', { description, duration }) : description;
}
