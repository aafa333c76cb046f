import type { Services } from '@/app/createServices';

import type { SimulatedHardware } from './SimulatedHardware';

/** What phone.html exposes to the demo page and to the tests. */
export interface PreviewPhone {
  hardware: SimulatedHardware;
  services: Services;
  readScreenCode(): Promise<string | null>;
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}
