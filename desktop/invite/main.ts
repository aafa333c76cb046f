/** The page behind an invite link. The token stays in the browser: its policy allows no request. */
import { encodeQR } from 'qr';

import { translatePage } from './translatePage';

/** Defined in vite.config.mts. */
declare const PORCHLIGHT_DOWNLOAD_URLS: { android?: string; ios?: string };

/** The app verifies the checksum. */
const TOKEN_PATTERN = /^#[0-9a-z]{56}/i;

function showElement(id: string, attributes: Record<string, string> = {}): void {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with the id "${id}".`);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.hidden = false;
}

translatePage();
const fragment = TOKEN_PATTERN.exec(location.hash)?.[0];
if (fragment) {
  const code = encodeQR(`${location.origin}/invite${fragment}`, 'svg', { border: 4 });
  showElement('open');
  showElement('paste-hint');
  showElement('open-link', { href: `porchlight://invite${fragment}` });
  showElement('open-code', { src: `data:image/svg+xml,${encodeURIComponent(code)}` });
} else {
  showElement('incomplete');
}
for (const [platform, href] of Object.entries(PORCHLIGHT_DOWNLOAD_URLS)) {
  showElement(platform, { href });
}
addEventListener('hashchange', () => location.reload());
