/** The desktop's release build exposes no services, so its faults are injected around it. */
import type { Desktop } from '../../support/desktop/Desktop';
import { DOCUMENTS_URL } from '../../support/emulators';
import type { Phone } from '../../support/Phone';

export const REFUSED_TOKEN_LOOKUP = /status of 400.*accounts:lookup/;

/** Lasts until the page is reloaded. */
export function failStorageWrites({ page }: Desktop): Promise<void> {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Injected failure of put', 'QuotaExceededError');
    };
  });
}

/** Reloads with an expired sign-in, and refuses a new one until the page's routes are removed. */
export async function refuseSignIn({ page }: Desktop): Promise<void> {
  await page.route(/accounts:lookup/, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } }),
  );
  await page.route('**/signIn', (route) =>
    route.fulfill({ json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await page.reload();
}

/** Changes the account of `owner`'s only desktop as a restore on another phone does. */
export async function unlinkDesktopByRestore(owner: Phone): Promise<void> {
  const [{ id }] = await owner.page.evaluate(() => {
    const { desktops } = window.previewPhone.services.startup.store.getState().account;
    return desktops.store.getState().desktops;
  });
  const fields = { isActive: { booleanValue: false }, isUnlinkedByRestore: { booleanValue: true } };
  const updateMask = new URLSearchParams(
    Object.keys(fields).map((name) => ['updateMask.fieldPaths', name]),
  );
  await owner.page.request.patch(`${DOCUMENTS_URL}/accounts/${id}?${updateMask}`, {
    headers: { Authorization: 'Bearer owner' },
    data: { fields },
    failOnStatusCode: true,
  });
}
