import { Emitter } from '@/models/Emitter';
import type { InputResult, RemoteInput } from '@/models/remoteInput';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { InputInjector, StopBannerTexts, SystemSettingsPage } from '@/platform/InputInjector';
import type { Unsubscribe } from '@/platform/Unsubscribe';

interface ForegroundSwitch extends Pick<AppLifecycle, 'isForeground'> {
  setForeground(isForeground: boolean): void;
}

/** Home and Recents go to the system and not to a window, so they work on a protected screen. */
export function isSystemNavigation(input: RemoteInput): boolean {
  return input.type === 'key' && (input.key === 'home' || input.key === 'recents');
}

/** Makes the same checks as Android's accessibility service, and records what passes them. */
export class FakeInputInjector implements InputInjector {
  readonly appliedInputs: RemoteInput[] = [];
  readonly openedPages: SystemSettingsPage[] = [];
  grant: { id: string; bannerTexts: StopBannerTexts } | null = null;
  isAppInputAllowed = false;
  private isServiceEnabled = true;
  private readonly permissionChanges = new Emitter<boolean>();
  private readonly revocations = new Emitter<string>();

  constructor(protected readonly app: ForegroundSwitch) {}

  hasPermission(): boolean {
    return this.isServiceEnabled;
  }

  setPermission(hasPermission: boolean): void {
    if (hasPermission === this.isServiceEnabled) return;
    this.isServiceEnabled = hasPermission;
    if (!hasPermission) this.revokeGrant();
    this.permissionChanges.emit(hasPermission);
  }

  subscribeToPermission(listener: (hasPermission: boolean) => void): Unsubscribe {
    return this.permissionChanges.subscribe(listener);
  }

  openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
    this.app.setForeground(false);
    return Promise.resolve();
  }

  bringAppToForeground(): void {
    this.app.setForeground(true);
  }

  startGrant(id: string, bannerTexts: StopBannerTexts): void {
    this.grant = { id, bannerTexts };
  }

  endGrant(): void {
    this.grant = null;
  }

  /** Acts as the banner's Stop button or the screen lock. */
  revokeGrant(): void {
    const { grant } = this;
    this.endGrant();
    if (grant) this.revocations.emit(grant.id);
  }

  subscribeToRevocation(listener: (grantId: string) => void): Unsubscribe {
    return this.revocations.subscribe(listener);
  }

  setAppInputAllowed(isAllowed: boolean): void {
    this.isAppInputAllowed = isAllowed;
  }

  async injectInput(grantId: string, input: RemoteInput): Promise<InputResult> {
    if (grantId !== this.grant?.id) return 'not_granted';
    const isProtected = this.app.isForeground() && !this.isAppInputAllowed;
    if (isProtected && !isSystemNavigation(input)) return 'protected';
    return this.applyInput(input);
  }

  protected applyInput(input: RemoteInput): Promise<InputResult> {
    this.appliedInputs.push(input);
    return Promise.resolve('applied');
  }
}
