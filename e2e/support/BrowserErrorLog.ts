import type { BrowserContext } from '@playwright/test';

/** Collects console errors and uncaught exceptions. One that is not allowed fails the test. */
export class BrowserErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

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
