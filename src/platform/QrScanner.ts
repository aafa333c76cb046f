import type { ComponentType } from 'react';

export interface QrScannerProps {
  /** Can be called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onError: (error: unknown) => void;
}

/** A camera view that fills its parent. Mount it only with the camera permission granted. */
export type QrScanner = ComponentType<QrScannerProps>;
