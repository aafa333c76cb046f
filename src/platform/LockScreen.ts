/** The system's lock screen, and the call window, which is the only UI that can cover it. */
export interface LockScreen {
  /** Also true while the display is off. */
  isLocked(): boolean;
  /** True from when the call window enters the foreground until the app's main window does. */
  isCallWindowTopmost(): boolean;
  closeCallWindow(): void;
  /** Asks the user to unlock, then replaces the call window with the app. */
  unlockAndOpenApp(): void;
}
