/** Entry of `/phone.html?device=NAME&link=ENCODED_URL`: one phone that fills the window. */
import '@/platform/browser/installBuffer';
import '@/platform/browser/page.css';

import { App } from '@/app/App';
import { createServices } from '@/app/createServices';
import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import { renderPage } from '@/platform/browser/renderPage';

import { createPreviewConfig } from '../createPreviewConfig';
import { acquireDeviceLock } from './acquireDeviceLock';
import { CallWindowOverlay } from './CallWindowOverlay';
import { createPreviewAdapters } from './createPreviewAdapters';
import { LockLostNotice } from './LockLostNotice';
import { installNetworkSwitch } from './installNetworkSwitch';
import { readScreenCode } from './readScreenCode';
import { SimulatedHardware } from './SimulatedHardware';

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'default';

const hardware = new SimulatedHardware(deviceName);
hardware.adapters.deepLinks.initialUrl = parameters.get('link');
installNetworkSwitch(hardware.adapters.network);

const adapters = createPreviewAdapters(deviceName, hardware);
const services = createServices(adapters, createPreviewConfig(), createFirebaseBackend);
window.previewPhone = { hardware, services, readScreenCode };

void services.start();
const root = renderPage(
  <>
    <App services={services} />
    <CallWindowOverlay lockScreen={hardware.systemUi.lockScreen} services={services} />
  </>,
);
acquireDeviceLock(deviceName, () => {
  root.render(<LockLostNotice />);
  void services.stop();
});
