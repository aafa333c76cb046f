import type { Clipboard } from '@/platform/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  readText(): Promise<string> {
    return Promise.resolve(this.text);
  }

  writeText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}
