import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DevicePanel, type DeviceProps } from './DevicePanel';
import { LinkControls } from './LinkControls';
import { SettingControls } from './SettingControls';
import { ShareSheetOverlay } from './ShareSheetOverlay';
import { SystemOverlay } from './SystemOverlay';

/** One phone, with the controls of its simulated hardware. */
export function PhonePanel({ controller, deviceName }: DeviceProps): ReactNode {
  const phones = useStore(controller.phones);
  const { desktopNames, openNames } = useStore(controller.layout);
  const phone = phones[deviceName];
  const controls = phone && (
    <>
      <LinkControls
        source={phone}
        phones={phones}
        targetNames={openNames.filter(
          (name) => name !== deviceName && !desktopNames.includes(name),
        )}
      />
      <SettingControls settings={phone.hardware.settings} />
    </>
  );

  return (
    <DevicePanel controller={controller} deviceName={deviceName} controls={controls}>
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
    </DevicePanel>
  );
}
