/** Entry of `/desktop.html?device=NAME`: the desktop client on the emulators. */
import { startDesktopApp } from '../../../desktop/startDesktopApp';
import { createPreviewConfig } from '../createPreviewConfig';
import { getStorageName } from './storage';

const deviceName = new URLSearchParams(location.search).get('device') ?? 'default';

void startDesktopApp(createPreviewConfig(), getStorageName(deviceName));
