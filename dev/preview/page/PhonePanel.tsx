import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { LinkControls } from './LinkControls';
import type { PreviewController } from './PreviewController';
import { SettingControls } from './SettingControls';
import { ShareSheetOverlay } from './ShareSheetOverlay';
import { SystemOverlay } from './SystemOverlay';

interface PhonePanelProps {
  controller: PreviewController;
  deviceName: string;
}

/** One phone in its frame, with its controls beside it. */
export function PhonePanel({ controller, deviceName }: PhonePanelProps): ReactNode {
  const phones = useStore(controller.phones);
  const { openNames, selectedName } = useStore(controller.layout);
  const panelRef = useRef<HTMLElement>(null);
  const phone = phones[deviceName];
  const isSelected = deviceName === selectedName;

  useEffect(() => {
    if (isSelected) panelRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [isSelected]);

  return (
    <section ref={panelRef} className="device" aria-label={deviceName} data-selected={isSelected}>
      <div className="phone-frame">
        <iframe
          title={deviceName}
          src={`/phone.html?device=${encodeURIComponent(deviceName)}`}
          onLoad={({ currentTarget }) =>
            controller.phones.setState({ [deviceName]: currentTarget.contentWindow?.previewPhone })
          }
        />
        {phone && <ShareSheetOverlay hardware={phone.hardware} />}
        {phone && <SystemOverlay hardware={phone.hardware} />}
      </div>
      <div className="device-controls">
        <header>
          <h2>{deviceName}</h2>
          <button
            aria-label="Switch off"
            title="Switch off"
            onClick={() => controller.closeDevice(deviceName)}
          >
            <X size={18} />
          </button>
        </header>
        {phone && (
          <>
            <LinkControls
              source={phone}
              phones={phones}
              targetNames={openNames.filter((name) => name !== deviceName)}
            />
            <SettingControls settings={phone.hardware.settings} />
          </>
        )}
      </div>
    </section>
  );
}
