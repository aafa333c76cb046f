import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import type { VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { ThumbnailImage } from '@/screens/media/bubbles/ThumbnailImage';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';

import type { SharedItem } from './groupIntoRows';
import { useSharedItemButton } from './useSharedItemButton';
import { useSharedMessage } from './useSharedMessage';

function TileButton({ message }: { message: Message<VisualContent> }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { buttonProps, transfer, isBusy } = useSharedItemButton(message);
  const { isAvailable, prompt } = transfer;
  return (
    <Touchable testID="album-tile" style={StyleSheet.absoluteFill} {...buttonProps}>
      <ThumbnailImage message={message} isAvailable={isAvailable} />
      {(isBusy || prompt) && (
        <View style={styles.badge}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
          {prompt && <Icon glyph={prompt.icon} color="accent" />}
        </View>
      )}
    </Touchable>
  );
}

/** A square photo or video poster. It has its final size before its message is read. */
export function AlbumTile({ reference }: { reference: SharedItem }): ReactNode {
  const styles = useStyles();
  const message = useSharedMessage(reference);
  return (
    <View style={styles.tile}>
      {message && message.content.kind !== 'file' && (
        <TileButton message={{ ...message, content: message.content }} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceTint,
  },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.callBackground,
  },
}));
