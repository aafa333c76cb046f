import type { BrowserContext } from '@playwright/test';

/** The emulator refuses a request that was in flight when its Firestore stream was closed. */
const CLOSED_STREAM_ERROR = /status of 400.*Firestore\/(Listen|Write)\/channel/;

/** After any failed request, Firestore attempts a network probe that the page's policy blocks. */
const BLOCKED_PROBE_ERROR = /cleardot\.gif.*Content Security Policy/;

/** What a phone with no connection logs. */
export const CONNECTION_ERRORS = [/Could not reach Cloud Firestore backend/];

/** Collects console errors and uncaught exceptions. One that is not allowed fails the test. */
export class BrowserErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [CLOSED_STREAM_ERROR, BLOCKED_PROBE_ERROR];

  watchContext(context: BrowserContext, deviceName: string): void {
    context.on('console', (message) => {
      if (message.type() === 'error') {
        this.messages.push(`${deviceName}: ${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (webError) => {
      const { message, stack } = webError.error();
      this.messages.push(`${deviceName}: uncaught ${stack || message}`);
    });
  }

  allowErrors(...patterns: RegExp[]): void {
    this.allowedPatterns.push(...patterns);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
