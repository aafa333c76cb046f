import { test as phoneTest } from '../fixtures';
import { installProbe } from './media';
import { UdpShaper } from './UdpShaper';

/** Adds `shaper`, which carries the calls of `connectedPhones`. */
export const test = phoneTest.extend<{ shaper: UdpShaper }>({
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
