import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { PreviewController } from './PreviewController';

export interface DeviceProps {
  controller: PreviewController;
  deviceName: string;
}

interface DevicePanelProps extends DeviceProps {
  controls: ReactNode;
  children: ReactNode;
}

/** One device's frame, with its controls beside it. */
export function DevicePanel({
  controller,
  deviceName,
  controls,
  children,
}: DevicePanelProps): ReactNode {
  const isSelected = useStore(controller.layout, ({ selectedName }) => selectedName === deviceName);
  const panelRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isSelected) panelRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [isSelected]);

  return (
    <section ref={panelRef} className="device" aria-label={deviceName} data-selected={isSelected}>
      {children}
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
        {controls}
      </div>
    </section>
  );
}
