import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import type { QrScannerProps } from '@/platform/QrScanner';

import { decodeSnapshot } from './decodeSnapshot';

const SCAN_INTERVAL_MS = 200;
/** `takeSnapshot` rejects briefly while the preview starts or stops, which is not a failure. */
const MAX_CONSECUTIVE_FAILURES = 10;

/** Decodes preview snapshots in JavaScript, because ML Kit sends usage metrics to Google. */
export function AndroidQrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isPreviewRunning) {
      return undefined;
    }
    let isCancelled = false;
    let isScanInProgress = false;
    let failureCount = 0;

    async function scanPreview(camera: CameraRef): Promise<void> {
      isScanInProgress = true;
      try {
        const text = await decodeSnapshot(await camera.takeSnapshot());
        failureCount = 0;
        if (text !== null && !isCancelled) {
          reportScan(text);
        }
      } catch (error) {
        failureCount += 1;
        if (failureCount === MAX_CONSECUTIVE_FAILURES && !isCancelled) {
          reportError(error);
        }
      }
      isScanInProgress = false;
    }

    const interval = setInterval(() => {
      if (cameraRef.current && !isScanInProgress) {
        void scanPreview(cameraRef.current);
      }
    }, SCAN_INTERVAL_MS);

    return () => {
      isCancelled = true;
      clearInterval(interval);
    };
  }, [isPreviewRunning]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      // A TextureView, which unlike a SurfaceView is clipped to its parent's rounded corners.
      implementationMode="compatible"
      isActive
      onError={onError}
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      orientationSource="interface"
      style={StyleSheet.absoluteFill}
    />
  );
}
