import { useState } from 'react';

import { computeTextEdit, type RemoteInput } from '@/models/remoteInput';

export interface TypedText {
  text: string;
  changeText: (nextText: string) => void;
  sendInput: (input: RemoteInput) => void;
}

/**
 * Returns the text typed since the last other input. Any other input can move the remote cursor,
 * so later corrections must not reach back past it.
 */
export function useTypedText(sendInput: (input: RemoteInput) => void): TypedText {
  const [text, setText] = useState('');
  return {
    text,
    changeText: (nextText) => {
      if (nextText !== text) sendInput(computeTextEdit(text, nextText));
      setText(nextText);
    },
    sendInput: (input) => {
      sendInput(input);
      setText('');
    },
  };
}
