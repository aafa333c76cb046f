import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { type AppErrorCode, hasErrorCode } from '@/models/AppError';

const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  'invite_for_desktop',
  'invite_incomplete',
  'invite_invalid',
  'invite_not_recognized',
  'invite_own',
];

interface InviteFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Says why an invite did not open. It offers a retry only if one can succeed. */
export function InviteFailure({ error, onRetry }: InviteFailureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  if (!hasErrorCode(error, ...PERMANENT_ERROR_CODES)) {
    return <ErrorState title={t('invites.accept.failureTitle')} error={error} onRetry={onRetry} />;
  }
  const texts = hasErrorCode(error, 'invite_invalid')
    ? { title: t('errors.invite_invalid'), message: t('invites.accept.invalidMessage') }
    : { title: t('invites.accept.failureTitle'), message: getErrorMessage(t, error) };
  return (
    <EmptyState icon={Link2Off} {...texts}>
      <Button label={t('common.close')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
