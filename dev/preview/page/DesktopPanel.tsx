import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { readScreenCode } from '../phone/readScreenCode';
import { DevicePanel, type DeviceProps } from './DevicePanel';

/** One desktop, with a button that shows its QR code to each open phone. */
export function DesktopPanel({ controller, deviceName }: DeviceProps): ReactNode {
  const phones = useStore(controller.phones);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [outcome, setOutcome] = useState('');
  const phoneNames = Object.keys(phones).filter((name) => phones[name]);

  async function showCode(phoneName: string): Promise<void> {
    const frameDocument = frameRef.current?.contentDocument;
    const visibleCode = frameDocument && (await readScreenCode(frameDocument));
    if (!visibleCode) return setOutcome('This desktop shows no code.');
    phones[phoneName]?.hardware.camera.setState({ visibleCode });
    setOutcome(`The scanner of ${phoneName} will see the code.`);
  }

  const controls = (
    <>
      {phoneNames.map((name) => (
        <button key={name} onClick={() => void showCode(name)}>
          <QrCode size={15} /> QR code to {name}
        </button>
      ))}
      <output>{outcome}</output>
    </>
  );
  return (
    <DevicePanel controller={controller} deviceName={deviceName} controls={controls}>
      <iframe
        ref={frameRef}
        className="desktop-frame"
        title={deviceName}
        src={`/desktop.html?device=${encodeURIComponent(deviceName)}`}
      />
    </DevicePanel>
  );
}
