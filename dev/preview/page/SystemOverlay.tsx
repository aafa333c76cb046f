import BatteryFull from 'lucide-react-native/icons/battery-full';
import Bell from 'lucide-react-native/icons/bell';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { darkColors, lightColors } from '@/theme/colors';

import type { SimulatedHardware } from '../phone/SimulatedHardware';
import { NotificationList } from './NotificationList';

const CLOCK_INTERVAL_MS = 5000;
const CONNECTION_ICONS = { wifi: Wifi, cellular: Signal, none: Plane };

/** What the operating system draws: the status bar, the home or lock screen, and notifications. */
export function SystemOverlay({ hardware }: { hardware: SimulatedHardware }): ReactNode {
  const { settings, systemUi } = hardware;
  const { colorScheme, connectionType, isForeground, notifications } = useStore(settings);
  const { isLocked, isCallWindowOpen } = useStore(systemUi.lockScreen.store);
  const { conversations } = useStore(systemUi.notifier.store);
  const isAppVisible = isLocked ? isCallWindowOpen : isForeground;
  const [time, setTime] = useState(() => new Date());
  const ConnectionIcon = CONNECTION_ICONS[connectionType];
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  useEffect(() => {
    const timer = setInterval(() => setTime(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      {!isAppVisible && (
        <div className="home-screen">
          <button onClick={() => systemUi.openApp()}>{isLocked ? 'Unlock' : 'Porchlight'}</button>
        </div>
      )}
      {!isAppVisible && notifications && <NotificationList systemUi={systemUi} />}
      <div className="status-bar" style={{ background: isAppVisible ? colors.header : 'none' }}>
        <time>{time.toLocaleTimeString(undefined, { timeStyle: 'short' })}</time>
        {notifications && conversations.length > 0 && <Bell size={15} />}
        <ConnectionIcon size={15} />
        <BatteryFull size={18} />
      </div>
    </>
  );
}
