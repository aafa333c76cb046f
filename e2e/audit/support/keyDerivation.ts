import type { Phone } from '../../support/Phone';

/** Makes Argon2id cheap until the app restarts. The audit derives about 30 keys. */
export function lowerKeyDerivationCost(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => {
    const { passwordHasher } = window.previewPhone.services.adapters;
    const { deriveKey } = passwordHasher;
    passwordHasher.deriveKey = (password, salt, cost) =>
      deriveKey(password, salt, { ...cost, memoryKib: 64 });
  });
}
