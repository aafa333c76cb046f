import { type RefObject, useLayoutEffect, useState } from 'react';

import { spacing, useTheme } from '@/theme';

import type { ListPosition } from './listPosition';

/** Leaves the end of the previous message visible above the target of a jump. */
const ANCHOR_VIEW_OFFSET = -spacing.xxxl;

interface InitialPosition {
  /** The list's key. A new text size invalidates every measured row height. */
  fontScale: number;
  /** Undefined for the newest message. */
  position?: ListPosition;
}

/** Where the list starts: at `anchorSequence`, or at its top message after a change of text size. */
export function useInitialPosition(
  anchorSequence: number | undefined,
  positionRef: RefObject<ListPosition | undefined>,
): InitialPosition {
  const { fontScale } = useTheme();
  const [initialPosition, setInitialPosition] = useState<InitialPosition>({
    fontScale,
    position:
      anchorSequence === undefined
        ? undefined
        : { sequence: anchorSequence, viewOffset: ANCHOR_VIEW_OFFSET },
  });

  useLayoutEffect(() => {
    if (fontScale === initialPosition.fontScale) return;
    const position = positionRef.current;
    setInitialPosition({ fontScale, position: position && { ...position, viewOffset: 0 } });
  }, [fontScale, initialPosition, positionRef]);

  return initialPosition;
}
