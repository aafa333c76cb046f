import type { InputResult, RemoteInput, RemoteKey, ScreenPoint } from '@/models/remoteInput';

import { FakeInputInjector, isSystemNavigation } from '../../fakes/FakeInputInjector';

const LONG_PRESS_DURATION_MS = 800;

type TextField = HTMLInputElement | HTMLTextAreaElement;

function getClientPosition({ x, y }: ScreenPoint): { clientX: number; clientY: number } {
  return { clientX: x * (innerWidth - 1), clientY: y * (innerHeight - 1) };
}

function findElement(point: ScreenPoint): Element {
  const { clientX, clientY } = getClientPosition(point);
  return document.elementFromPoint(clientX, clientY) ?? document.body;
}

function scrollContent(point: ScreenPoint, endPoint: ScreenPoint): void {
  for (let view: Element | null = findElement(point); view; view = view.parentElement) {
    const { overflowY, transform } = getComputedStyle(view);
    if (overflowY !== 'auto' || view.scrollHeight <= view.clientHeight) continue;
    // An inverted list has a vertical scale of -1.
    view.scrollTop += (point.y - endPoint.y) * innerHeight * new DOMMatrix(transform).d;
    return;
  }
}

/** A page has no system Back button, so this presses the one in the screen's header. */
function pressBackButton(): void {
  const buttons = document.querySelectorAll<HTMLElement>('[aria-label="Back"]');
  [...buttons].find((button) => button.checkVisibility())?.click();
}

/** Operates one preview phone with DOM events. */
export class PageInputInjector extends FakeInputInjector {
  /** The DOM focus is not used, because both phones of the demo page share it. */
  private focusedField: TextField | null = null;

  protected override async applyInput(input: RemoteInput): Promise<InputResult> {
    if (isSystemNavigation(input) || !this.app.isForeground()) {
      // The simulated home screen reopens the app on any tap.
      this.app.setForeground(input.type === 'tap');
      return 'applied';
    }
    switch (input.type) {
      case 'tap':
        return this.pressPoint(input.point, 0);
      case 'long_press':
        return this.pressPoint(input.point, LONG_PRESS_DURATION_MS);
      case 'swipe':
        scrollContent(input.point, input.endPoint);
        return 'applied';
      case 'text':
        return this.editText(input.deleteCount, input.text);
      case 'key':
        return this.pressKey(input.key);
    }
  }

  private async pressPoint(point: ScreenPoint, durationMs: number): Promise<InputResult> {
    const element = findElement(point);
    const options = { ...getClientPosition(point), bubbles: true, cancelable: true };
    this.focusedField = element.closest<TextField>('input, textarea') ?? this.focusedField;
    element.dispatchEvent(new MouseEvent('mousedown', { ...options, buttons: 1 }));
    if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
    element.dispatchEvent(new MouseEvent('mouseup', options));
    element.dispatchEvent(new MouseEvent('click', options));
    return 'applied';
  }

  private pressKey(key: RemoteKey): InputResult {
    if (key === 'backspace') return this.editText(1, '');
    if (key === 'enter') return this.editText(0, '\n');
    pressBackButton();
    return 'applied';
  }

  private editText(deleteCount: number, text: string): InputResult {
    const field = this.focusedField;
    if (!field?.checkVisibility()) return 'no_text_field';
    const codePoints = [...field.value];
    const keptText = codePoints.slice(0, Math.max(0, codePoints.length - deleteCount)).join('');
    field.setRangeText(text, keptText.length, field.value.length, 'end');
    field.dispatchEvent(new InputEvent('input', { bubbles: true }));
    return 'applied';
  }
}
