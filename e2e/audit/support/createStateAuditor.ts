import type { Phone } from '../../support/Phone';
import { auditScreen } from './auditScreen';

type AuditState = (name: string, expectedText: string | RegExp) => Promise<void>;

/** Returns a function that waits for a text that identifies a state, and then audits the screen. */
export function createStateAuditor(phone: Phone, userTexts: string[] = []): AuditState {
  return async (name, expectedText) => {
    await phone.getText(expectedText).first().waitFor();
    await auditScreen(phone, name, { userTexts });
  };
}
