import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components';
import type { VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { ExportButtons } from '@/screens/media/ExportButtons';
import { DETAIL_MAX_FONT_SCALE, MAX_CONTENT_WIDTH, spacing } from '@/theme';

const MAX_CAPTION_HEIGHT_FRACTION = 0.13;

/** The props of the photo viewer and the video viewer. */
export interface ViewerProps {
  message: Message<VisualContent>;
  uri: string;
  onDecodeError: (cause: unknown) => void;
}

interface ViewerPanelProps {
  message: Message<VisualContent>;
  /** The zoom or playback controls. */
  children?: ReactNode;
}

/** The caption and the controls. They are always visible, and never cover the picture. */
export function ViewerPanel({ message, children }: ViewerPanelProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_CAPTION_HEIGHT_FRACTION;
  const { caption } = message.content;
  return (
    <View style={[styles.panel, { marginBottom: bottom }]}>
      {caption !== '' && (
        <ScrollView style={{ maxHeight }}>
          <AppText isCentered maxFontScale={DETAIL_MAX_FONT_SCALE}>
            {caption}
          </AppText>
        </ScrollView>
      )}
      {children}
      <ExportButtons message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    padding: spacing.md,
  },
});
