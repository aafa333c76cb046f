import type { Browser, BrowserContext } from '@playwright/test';

/** Any small file of the preview's origin. */
const ANCHOR_PATH = '/icon.svg';

/**
 * Reuses browser contexts between tests. A context's first page, the anchor, keeps its renderer
 * process alive. `--process-per-site` opens later pages in that process, which has already compiled
 * the app, so a launch takes half the CPU time.
 */
export class ContextPool {
  private readonly idleContexts: BrowserContext[] = [];

  constructor(private readonly browser: Browser) {}

  /** Returns a context with empty storage, and with no permission other than `permissions`. */
  async acquireContext(permissions: string[]): Promise<BrowserContext> {
    const context = this.idleContexts.pop() ?? (await this.createContext());
    await context.clearPermissions();
    await context.grantPermissions(permissions);
    return context;
  }

  /** A route, an init script or a clock that was added to `context` itself would remain. */
  async releaseContext(context: BrowserContext): Promise<void> {
    const [anchorPage, ...pages] = context.pages();
    context.removeAllListeners('console').removeAllListeners('weberror');
    // In a process that stays alive, a page's scripts can still write after `close` has resolved.
    await Promise.all(pages.map((page) => page.goto('about:blank')));
    await Promise.all(pages.map((page) => page.close()));
    const session = await context.newCDPSession(anchorPage);
    const { origin } = new URL(anchorPage.url());
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await session.detach();
    this.idleContexts.push(context);
  }

  private async createContext(): Promise<BrowserContext> {
    const context = await this.browser.newContext();
    const anchorPage = await context.newPage();
    await anchorPage.goto(ANCHOR_PATH);
    return context;
  }
}
