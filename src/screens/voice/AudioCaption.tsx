import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components';

/** The same limit as for a message's time and state, which share the line. */
const MAX_FONT_SCALE = 1.5;

/** A duration, state or hint beside a waveform. */
export function AudioCaption(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="caption" color="textMuted" maxFontScale={MAX_FONT_SCALE} {...props} />;
}
