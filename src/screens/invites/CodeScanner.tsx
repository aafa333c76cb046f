import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, EmptyState } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { HiddenWhileSharing } from '@/screens/screenShare/HiddenWhileSharing';
import { createStylesHook, radii } from '@/theme';

const VIEWFINDER_SIZE = 220;

function CameraFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t('scanner.failureTitle');
  useAnnouncement(title);
  return (
    <EmptyState icon={CameraOff} title={title} message={t('scanner.failureMessage')}>
      <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}

interface CodeScannerProps {
  /** Called once, for the first code in view. */
  onScan: (text: string) => void;
}

/** The camera with a viewfinder, as the content of a `Screen`. It needs the camera permission. */
export function CodeScanner({ onScan }: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const { adapters, crashLog } = useServices();
  const styles = useStyles();
  const hasScannedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleScan(text: string): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    adapters.haptics.playEffect('success');
    onScan(text);
  }

  function handleError(error: unknown): void {
    crashLog.recordError('scanner.camera', error);
    setHasFailed(true);
  }

  if (hasFailed) return <CameraFailure onRetry={() => setHasFailed(false)} />;
  return (
    <HiddenWhileSharing>
      <AppText variant="bodyStrong" isCentered>
        {t('scanner.instruction')}
      </AppText>
      <View style={styles.frame}>
        <View style={styles.camera}>
          <adapters.QrScanner onScan={handleScan} onError={handleError} />
        </View>
        <View style={styles.viewfinder} />
      </View>
    </HiddenWhileSharing>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.callBackground,
  },
  camera: { position: 'absolute', inset: 0 },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    borderWidth: 4,
    borderRadius: radii.sheet,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
