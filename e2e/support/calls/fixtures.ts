import { test as phoneTest } from '../fixtures';
import { installProbe, SPEECH_LAUNCH_OPTIONS } from './media';
import { UdpShaper } from './UdpShaper';

/** Adds speech on the microphone, and `shaper`, which carries the calls of `connectedPhones`. */
export const test = phoneTest.extend<{ shaper: UdpShaper }>({
  launchOptions: [SPEECH_LAUNCH_OPTIONS, { scope: 'worker' }],

  shaper: [
    async ({ connectedPhones: { mum, anna } }, use) => {
      const shaper = new UdpShaper();
      await installProbe(mum.page, shaper, 0);
      await installProbe(anna.page, shaper, 1);
      await use(shaper);
      shaper.close();
    },
    { auto: true },
  ],
});

export { expect } from '@playwright/test';
