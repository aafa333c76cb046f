import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewController } from './PreviewController';

export function DeviceToolbar({ controller }: { controller: PreviewController }): ReactNode {
  const { deviceNames, openNames, selectedName } = useStore(controller.layout);
  return (
    <>
      <nav aria-label="Devices">
        {deviceNames.map((deviceName) => (
          <button
            key={deviceName}
            aria-pressed={openNames.includes(deviceName)}
            aria-current={deviceName === selectedName}
            onClick={() => controller.openDevice(deviceName)}
          >
            {deviceName}
          </button>
        ))}
      </nav>
      <button onClick={() => controller.resetFamily()}>
        <RotateCcw size={16} /> Start over
      </button>
      <button onClick={() => void controller.addDesktop()}>
        <Plus size={18} /> Add a desktop
      </button>
      <button className="accent" onClick={() => void controller.addPhone()}>
        <Plus size={18} /> Add a phone
      </button>
    </>
  );
}
