import type { Phone } from '../../support/Phone';
import { auditScreen } from './auditScreen';
import { LONG_LABEL } from './calls';

/** Waits for `texts`, which must need no scrolling in any variant, and audits their screen. */
export function auditCallScreen(
  phone: Phone,
  name: string,
  ...texts: (string | RegExp)[]
): Promise<void> {
  const pinnedElements = texts.map((text) => phone.getButton(text).or(phone.getText(text)).first());
  return auditScreen(phone, name, { pinnedElements, userTexts: [LONG_LABEL] });
}
