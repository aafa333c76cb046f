import type { ShareSheet } from '@/platform/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }
}
