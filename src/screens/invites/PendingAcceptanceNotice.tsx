import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import type { PendingAcceptance } from '@/services/invites/types';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

interface PendingAcceptanceNoticeProps {
  acceptance: PendingAcceptance;
}

export function PendingAcceptanceNotice({ acceptance }: PendingAcceptanceNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { inviteAcceptance } = useAccount();
  const runTask = useRunTask();
  const name = acceptance.label;

  if (acceptance.status === 'pending') {
    return (
      <Notice
        maxFontScale={DETAIL_MAX_FONT_SCALE}
        tone="info"
        icon={Hourglass}
        title={t('invites.pending.title', { name })}
        message={t('invites.pending.message')}
      />
    );
  }
  return (
    <Notice
      maxFontScale={DETAIL_MAX_FONT_SCALE}
      icon={Link2Off}
      title={t('errors.invite_invalid')}
      message={t('invites.pending.rejectedMessage', { name })}
      onPress={() =>
        runTask('invites.decline', inviteAcceptance.declineInvite(acceptance.inviteId))
      }
    />
  );
}
