import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { DEFAULT_SETTINGS, type PhoneSettings } from '../phone/settings';

type SettingName = keyof PhoneSettings;

type Controls = {
  [Name in SettingName]: {
    label: string;
    options: Record<string, PhoneSettings[Name]>;
    hint?: ReactNode;
  };
};

const PERMISSION_OPTIONS = { Allow: 'granted', Deny: 'denied', Never: 'blocked' } as const;

/** The type requires a control for every setting. */
const CONTROLS: Controls = {
  connectionType: {
    label: 'Connection',
    options: { 'Wi-Fi': 'wifi', Mobile: 'cellular', Offline: 'none' },
    hint: (
      <details>
        <summary>Weak link</summary>
        This page cannot slow a call down. To measure an economy call at 32 kbps with 10% loss, run:
        <code>{'npm run test:e2e -- -g "acceptance 7"'}</code>
      </details>
    ),
  },
  isForeground: { label: 'App', options: { Open: true, Background: false } },
  isLocked: { label: 'Screen', options: { Unlocked: false, Locked: true } },
  colorScheme: { label: 'Colours', options: { Light: 'light', Dark: 'dark' } },
  fontScale: { label: 'Text size', options: { '100%': 1, '150%': 1.5, '200%': 2 } },
  cameraPermission: { label: 'Camera', options: PERMISSION_OPTIONS },
  microphonePermission: { label: 'Microphone', options: PERMISSION_OPTIONS },
  notifications: { label: 'Notifications', options: { On: true, Off: false } },
  fullScreenCalls: { label: 'Full-screen calls', options: { On: true, Off: false } },
  batteryExemption: { label: 'Battery exemption', options: { On: true, Off: false } },
  allowsScreenCapture: { label: 'Screen capture', options: { Allow: true, Deny: false } },
  hasAccessibilityPermission: { label: 'Accessibility', options: { On: true, Off: false } },
  biometryType: {
    label: 'Biometrics',
    options: { Finger: 'fingerprint', Face: 'face', None: null },
  },
  biometricOutcome: {
    label: 'Biometric prompt',
    options: { Match: 'match', Fail: 'mismatch', Cancel: 'cancel' },
  },
  freeSpaceBytes: {
    label: 'Free space for files',
    options: { '8 GB': DEFAULT_SETTINGS.freeSpaceBytes, '150 MB': 150 * 1024 ** 2, None: 0 },
  },
};

export function SettingControls({ settings }: { settings: StoreApi<PhoneSettings> }): ReactNode {
  const values = useStore(settings);
  return Object.entries(CONTROLS).map(([name, { label, options, hint }]) => (
    <fieldset key={name}>
      <legend>{label}</legend>
      <div className="segmented-control">
        {Object.entries<unknown>(options).map(([optionLabel, value]) => (
          <button
            key={optionLabel}
            aria-pressed={values[name as SettingName] === value}
            onClick={() => settings.setState({ [name]: value })}
          >
            {optionLabel}
          </button>
        ))}
      </div>
      {hint}
    </fieldset>
  ));
}
