import { type KeyboardEvent, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { MAX_REMOTE_TEXT_LENGTH, type RemoteKey, type ScreenPoint } from '@/models/remoteInput';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { createScrollGesture, movePoint } from './pointerMath';
import { useWheelScrolling } from './useWheelScrolling';

const SCREEN_CENTER = { x: 0.5, y: 0.5 };
const CURSOR_OFFSETS: Record<string, ScreenPoint> = {
  ArrowLeft: { x: -0.04, y: 0 },
  ArrowRight: { x: 0.04, y: 0 },
  ArrowUp: { x: 0, y: -0.02 },
  ArrowDown: { x: 0, y: 0.02 },
};
const SCROLL_DISTANCES: Record<string, number> = { PageUp: -0.4, PageDown: 0.4 };
const REMOTE_KEYS: Record<string, RemoteKey> = {
  Backspace: 'backspace',
  Enter: 'enter',
  Escape: 'back',
};

interface RemoteInputLayerProps {
  contactName: string;
  isControlling: boolean;
}

/**
 * Adds the wheel and the keyboard to the picture of a shared screen. It is a transparent text
 * area, so that dead keys, input methods and pasting work. Mouse gestures bubble to the picture.
 */
export function RemoteInputLayer({ contactName, isControlling }: RemoteInputLayerProps): ReactNode {
  const { t } = useTranslation();
  const { screenShare } = useDesktopAccount();
  const showToast = useToast();
  const handleWheel = useWheelScrolling((gesture) => screenShare.sendInput(gesture));
  const [cursor, setCursor] = useState(SCREEN_CENTER);
  const [isCursorVisible, setIsCursorVisible] = useState(false);

  function pressCursor(): void {
    if (isControlling) screenShare.sendInput({ type: 'tap', point: cursor });
    else screenShare.sendPointer(cursor);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) return;
    const offset = CURSOR_OFFSETS[event.key];
    const scrollDistance = SCROLL_DISTANCES[event.key];
    const key = REMOTE_KEYS[event.key];
    if (offset || scrollDistance || key) event.preventDefault();
    setIsCursorVisible(offset !== undefined);

    if (offset) setCursor(movePoint(cursor, offset));
    else if (scrollDistance)
      screenShare.sendInput(createScrollGesture(SCREEN_CENTER, scrollDistance));
    else if (key === 'enter' && isCursorVisible) pressCursor();
    else if (key) screenShare.sendInput({ type: 'key', key });
  }

  function sendText(field: HTMLTextAreaElement): void {
    const text = field.value;
    field.value = '';
    if (text.length > MAX_REMOTE_TEXT_LENGTH) showToast(t('errors.message_too_long'), 'error');
    else if (text !== '') screenShare.sendInput({ type: 'text', deleteCount: 0, text });
  }

  return (
    <>
      <textarea
        className="remote-input"
        aria-label={t('desktopClient.sharing.inputLabel', { name: contactName })}
        autoFocus
        readOnly={!isControlling}
        spellCheck={false}
        onBlur={() => setIsCursorVisible(false)}
        onPointerDown={() => setIsCursorVisible(false)}
        onKeyDown={handleKeyDown}
        onInput={({ currentTarget, nativeEvent }) => {
          if (!nativeEvent.isComposing) sendText(currentTarget);
        }}
        onCompositionEnd={({ currentTarget }) => sendText(currentTarget)}
        onWheel={handleWheel}
      />
      {isCursorVisible && (
        <div
          className="remote-cursor"
          style={{ left: `${cursor.x * 100}%`, top: `${cursor.y * 100}%` }}
        />
      )}
    </>
  );
}
