import type { Phone } from '../../support/Phone';

const ERROR_TOAST_DURATION_MS = 8000;

/**
 * Clicks `buttonName` in German, since a toast keeps the language in which it appeared. The error
 * toast that follows never times out.
 */
export async function showGermanErrorToast(phone: Phone, buttonName: string): Promise<void> {
  const button = await phone.getButton(buttonName).elementHandle();
  await phone.page.evaluate((suspendedDelayMs) => {
    const { clock, systemPreferences } = window.previewPhone.services.adapters;
    const startTimer = clock.startTimer.bind(clock);
    clock.startTimer = (delayMs, callback) =>
      delayMs === suspendedDelayMs ? () => {} : startTimer(delayMs, callback);
    systemPreferences.setValues({ languageTags: ['de-DE'] });
  }, ERROR_TOAST_DURATION_MS);
  await phone.getButton(buttonName).waitFor({ state: 'hidden' });
  await button.click();
}
