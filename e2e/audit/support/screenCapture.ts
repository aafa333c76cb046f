import type { Phone } from '../../support/Phone';

/** Acts as the start or the end of a screen recording. */
export function setScreenCaptured(phone: Phone, isCaptured: boolean): Promise<void> {
  return phone.page.evaluate(
    (value) => window.previewPhone.services.adapters.screenProtection.setExposedToCapture(value),
    isCaptured,
  );
}
