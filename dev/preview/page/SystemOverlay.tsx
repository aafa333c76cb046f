import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactNode, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { darkColors, lightColors } from '@/theme/colors';

import type { PhoneSettings } from '../phone/settings';

const CLOCK_INTERVAL_MS = 5000;
const CONNECTION_ICONS = { wifi: Wifi, cellular: Signal, none: Plane };

/** What the operating system draws: the status bar, and the home screen over a background app. */
export function SystemOverlay({ settings }: { settings: StoreApi<PhoneSettings> }): ReactNode {
  const { colorScheme, connectionType, isForeground } = useStore(settings);
  const [time, setTime] = useState(() => new Date());
  const ConnectionIcon = CONNECTION_ICONS[connectionType];
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  useEffect(() => {
    const timer = setInterval(() => setTime(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      {!isForeground && (
        <div className="home-screen">
          <button onClick={() => settings.setState({ isForeground: true })}>Porchlight</button>
        </div>
      )}
      <div className="status-bar" style={{ background: isForeground ? colors.header : 'none' }}>
        <time>{time.toLocaleTimeString(undefined, { timeStyle: 'short' })}</time>
        <ConnectionIcon size={15} />
        <BatteryFull size={18} />
      </div>
    </>
  );
}
