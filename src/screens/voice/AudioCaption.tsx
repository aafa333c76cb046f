import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

/** A duration, state or hint beside a waveform. */
export function AudioCaption(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" maxFontScale={DETAIL_MAX_FONT_SCALE} {...props} />
  );
}
