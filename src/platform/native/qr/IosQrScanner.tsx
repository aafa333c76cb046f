import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '@/platform/QrScanner';

/** A new array identity would reconfigure the camera on every render. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation's built-in detector. `useObjectOutput` throws on Android. */
export function IosQrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  function reportCodes(objects: ScannedObject[]): void {
    for (const { value } of objects.filter(isScannedCode)) {
      if (value) {
        onScan(value);
      }
    }
  }

  const objectOutput = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: reportCodes });

  return (
    <Camera
      device="back"
      isActive
      onError={onError}
      orientationSource="interface"
      outputs={[objectOutput]}
      style={StyleSheet.absoluteFill}
    />
  );
}
