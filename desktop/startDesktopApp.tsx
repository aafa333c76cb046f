import '@/platform/browser/installBuffer';
import '@/platform/browser/page.css';
import './desktop.css';

import type { ReactNode } from 'react';

import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import { DesignSystemProvider } from '@/components';
import { AppError } from '@/models/AppError';
import type { AppConfig } from '@/models/config';
import { selectLanguage } from '@/models/language';
import { renderPage } from '@/platform/browser/renderPage';
import { FailureScreen } from '@/screens/onboarding/FailureScreen';

import { acquireTabLock } from './browser/acquireTabLock';
import { createDesktopAdapters } from './browser/createDesktopAdapters';
import { findBrowserProblem } from './browser/findBrowserProblem';
import { DesktopApp } from './DesktopApp';
import { OtherTabPage, UnsupportedPage } from './screens/MessagePage';
import { createDesktopServices } from './services/createDesktopServices';

function updatePageLanguage(): void {
  document.documentElement.lang = selectLanguage(navigator.languages);
}

/** Runs the client in this page. Only one page uses `storageName`, since two would reuse ratchet state. */
export async function startDesktopApp(config: AppConfig, storageName: string): Promise<void> {
  const services = createDesktopServices(
    createDesktopAdapters(storageName),
    config,
    createFirebaseBackend,
  );
  updatePageLanguage();
  addEventListener('languagechange', updatePageLanguage);
  const root = renderPage(null);

  function showPage(page: ReactNode): void {
    root.render(<DesignSystemProvider host={services}>{page}</DesignSystemProvider>);
  }

  const problem = findBrowserProblem();
  if (problem) return showPage(<UnsupportedPage problem={problem} />);
  try {
    await acquireTabLock(storageName, () => showPage(<OtherTabPage />));
  } catch (cause) {
    // A browser that blocks site data also refuses locks.
    const error = new AppError('keychain_unavailable', 'The Web Lock was refused', { cause });
    return showPage(<FailureScreen error={error} onRetry={() => location.reload()} />);
  }
  showPage(<DesktopApp services={services} />);
  await services.startup.loadIdentity();
}
