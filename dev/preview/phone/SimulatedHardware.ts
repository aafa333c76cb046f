import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBrowserSecretStore } from '@/platform/browser/createBrowserSecretStore';
import { createBrowserSystemPreferences } from '@/platform/browser/createBrowserSystemPreferences';
import type { ShareSheet } from '@/platform/ShareSheet';

import { FakeAppLifecycle } from '../../fakes/FakeAppLifecycle';
import { FakeBiometricStore } from '../../fakes/FakeBiometricStore';
import { FakeDeepLinkSource } from '../../fakes/FakeDeepLinkSource';
import { FakeHaptics } from '../../fakes/FakeHaptics';
import { FakeNetworkMonitor } from '../../fakes/FakeNetworkMonitor';
import { FakePermissions } from '../../fakes/FakePermissions';
import { FakeSystemPreferences } from '../../fakes/FakeSystemPreferences';
import { IndexedDbFileSystem } from '../IndexedDbFileSystem';
import { PageInputInjector } from '../screenShare/PageInputInjector';
import { type CameraState, createSimulatedQrScanner } from './createSimulatedQrScanner';
import { DEFAULT_SETTINGS, getSettingsKey, type PhoneSettings } from './settings';
import { SimulatedSystemUi } from './SimulatedSystemUi';

/** Fakes for what only a phone has, kept in step with one settings store. */
export class SimulatedHardware {
  readonly settings: StoreApi<PhoneSettings>;
  readonly biometricStore: FakeBiometricStore;
  readonly fileSystem: IndexedDbFileSystem;
  readonly systemUi: SimulatedSystemUi;
  readonly camera = createStore<CameraState>(() => ({ visibleCode: null }));
  /** What the app last passed to the share sheet. */
  readonly lastShare = createStore<{ text: string | null }>(() => ({ text: null }));

  readonly adapters = {
    deepLinks: new FakeDeepLinkSource(),
    haptics: new FakeHaptics(),
    lifecycle: new FakeAppLifecycle(),
    network: new FakeNetworkMonitor(),
    permissions: new FakePermissions(),
    QrScanner: createSimulatedQrScanner(this.camera),
    shareSheet: {
      shareText: (text) => Promise.resolve(this.lastShare.setState({ text })),
    } satisfies ShareSheet,
    systemPreferences: new FakeSystemPreferences(),
  };
  readonly inputInjector = new PageInputInjector({
    isForeground: () => this.settings.getState().isForeground,
    setForeground: (isForeground) => this.settings.setState({ isForeground }),
  });

  constructor(deviceName: string) {
    const browserPreferences = createBrowserSystemPreferences().getValues();
    const defaults = { ...DEFAULT_SETTINGS, colorScheme: browserPreferences.colorScheme };
    this.settings = createStore(persist(() => defaults, { name: getSettingsKey(deviceName) }));
    this.biometricStore = new FakeBiometricStore(
      createBrowserSecretStore(`phone/${deviceName}/biometrics`),
    );
    this.fileSystem = new IndexedDbFileSystem(deviceName);
    this.adapters.systemPreferences.setValues(browserPreferences);
    this.applySettings(this.settings.getState());
    this.settings.subscribe((settings) => this.applySettings(settings));
    this.systemUi = new SimulatedSystemUi(this.settings, this.adapters.lifecycle);
  }

  /** Acts as a tap on `url` in another app. */
  openLink(url: string): void {
    this.settings.setState({ isForeground: true });
    this.adapters.deepLinks.emit(url);
  }

  private applySettings(settings: PhoneSettings): void {
    const { network, permissions, systemPreferences } = this.adapters;
    const { colorScheme, fontScale } = settings;
    this.biometricStore.biometryType = settings.biometryType;
    this.biometricStore.promptOutcome = settings.biometricOutcome;
    this.fileSystem.freeSpaceBytes = settings.freeSpaceBytes;
    permissions.setStatus('camera', settings.cameraPermission);
    permissions.setStatus('microphone', settings.microphonePermission);
    systemPreferences.setValues({ colorScheme, fontScale });
    network.setConnectionType(settings.connectionType);
    this.inputInjector.setPermission(settings.hasAccessibilityPermission);
  }
}
