import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { hasErrorCode } from '@/models/AppError';

import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Names what failed. The cause and the next step come from `error`. */
  title: string;
  error: unknown;
  onRetry: () => void;
  /** What to do if trying again does not help. */
  advice?: string;
}

export function ErrorState({ title, error, onRetry, advice }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const icon = hasErrorCode(error, 'server_unreachable') ? WifiOff : TriangleAlert;
  useAnnouncement(title);
  return (
    <EmptyState icon={icon} title={title} message={getErrorMessage(t, error)}>
      <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
      {advice !== undefined && (
        <AppText color="textMuted" isCentered>
          {advice}
        </AppText>
      )}
    </EmptyState>
  );
}
