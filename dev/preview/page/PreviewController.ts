import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { eraseDesktop } from '../desktop/storage';
import { MEMBER_NAMES } from '../family/demoFamily';
import { seedDemoFamily } from '../family/seedDemoFamily';
import { deleteSeedMarker, isFamilySeeded } from '../family/seedMarker';
import { erasePhone } from '../phone/erasePhone';
import type { PreviewPhone } from '../phone/PreviewPhone';

interface Layout {
  deviceNames: string[];
  /** Those of `deviceNames` that are desktops. */
  desktopNames: string[];
  openNames: string[];
  /** The only device that a narrow window shows. */
  selectedName: string | undefined;
}

type SetupState =
  { status: 'checking' | 'seeding' | 'ready' } | { status: 'failed'; error: unknown };

const INITIAL_LAYOUT: Layout = {
  deviceNames: [...MEMBER_NAMES],
  desktopNames: [],
  openNames: ['Anna', 'Mum'],
  selectedName: 'Anna',
};

/** The state of the preview page: its devices, and the setup of the demo family. */
export class PreviewController {
  readonly setup = createStore<SetupState>(() => ({ status: 'checking' }));
  readonly layout = createStore(persist(() => INITIAL_LAYOUT, { name: 'preview/layout' }));
  /** The phones whose frames have loaded, by device name. */
  readonly phones = createStore<Record<string, PreviewPhone | undefined>>(() => ({}));

  async start(): Promise<void> {
    try {
      // Several tabs reload together when the development server restarts.
      await navigator.locks.request('preview/seed', async () => {
        if (await isFamilySeeded()) return;
        this.setup.setState({ status: 'seeding' });
        this.layout.setState(INITIAL_LAYOUT);
        await seedDemoFamily();
      });
      this.setup.setState({ status: 'ready' });
    } catch (error) {
      this.setup.setState({ status: 'failed', error });
    }
  }

  resetFamily(): void {
    deleteSeedMarker();
    location.reload();
  }

  async addPhone(): Promise<void> {
    const { deviceNames, desktopNames } = this.layout.getState();
    const deviceName = `Phone ${deviceNames.length - desktopNames.length - MEMBER_NAMES.length + 1}`;
    this.layout.setState({ deviceNames: [...deviceNames, deviceName] });
    await erasePhone(deviceName);
    this.openDevice(deviceName);
  }

  async addDesktop(): Promise<void> {
    const { deviceNames, desktopNames } = this.layout.getState();
    const deviceName = `Desktop ${desktopNames.length + 1}`;
    this.layout.setState({
      deviceNames: [...deviceNames, deviceName],
      desktopNames: [...desktopNames, deviceName],
    });
    await eraseDesktop(deviceName);
    this.openDevice(deviceName);
  }

  openDevice(deviceName: string): void {
    this.layout.setState(({ openNames }) => ({
      openNames: [...new Set([...openNames, deviceName])],
      selectedName: deviceName,
    }));
  }

  closeDevice(deviceName: string): void {
    const openNames = this.layout.getState().openNames.filter((name) => name !== deviceName);
    this.layout.setState({ openNames, selectedName: openNames[0] });
    this.phones.setState({ [deviceName]: undefined });
  }
}
