import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { type StoreApi, useStore } from 'zustand';

import type { QrScanner, QrScannerProps } from '@/platform/QrScanner';

const SCAN_INTERVAL_MS = 400;

export interface CameraState {
  /** The text of the QR code in front of the camera. */
  visibleCode: string | null;
}

/** A camera view that, like a real one, reports `visibleCode` repeatedly until it is closed. */
export function createSimulatedQrScanner(camera: StoreApi<CameraState>): QrScanner {
  return function SimulatedQrScanner({ onScan }: QrScannerProps): ReactElement {
    const { visibleCode } = useStore(camera);
    const reportCode = useEffectEvent(() => {
      if (visibleCode !== null) onScan(visibleCode);
    });

    useEffect(() => {
      const timer = setInterval(() => reportCode(), SCAN_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        camera.setState({ visibleCode: null });
      };
    }, []);

    return (
      <View style={styles.viewfinder}>
        {visibleCode !== null && <QRCode value={visibleCode} size={160} quietZone={12} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#232A36',
  },
});
