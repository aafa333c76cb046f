/** The release entry of the desktop client. */
import type { AppConfig } from '@/models/config';

import { startDesktopApp } from './startDesktopApp';

/** Defined in vite.config.mts. */
declare const PORCHLIGHT_CONFIG: AppConfig;

void startDesktopApp(PORCHLIGHT_CONFIG, 'porchlight');
