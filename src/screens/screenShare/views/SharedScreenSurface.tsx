import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { type Dimensions, fitDimensions } from '@/models/dimensions';
import type { RemoteGesture, ScreenPoint } from '@/models/remoteInput';
import { recognizeGesture, type ViewPosition } from '@/models/screenGesture';
import type { ScreenShare } from '@/models/screenShare';
import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { createStylesHook, spacing, useTheme } from '@/theme';

import { PointerMarker } from './PointerMarker';

interface TouchStart {
  position: ViewPosition;
  pageX: number;
  pageY: number;
  timestamp: number;
  share: ScreenShare;
}

interface SharedScreenSurfaceProps {
  share: ScreenShare;
  track: MediaTrack | null;
  pointer: ScreenPoint | null;
  label: string;
  VideoView: VideoViewComponent;
  onGesture?: (gesture: RemoteGesture) => void;
  /** Rendered in the picture's rectangle, for example to receive wheel and key events. */
  children?: ReactNode;
}

/** The letterboxed picture of a shared screen. It reports touches as gestures on that screen. */
export function SharedScreenSurface({
  share,
  track,
  pointer,
  label,
  VideoView,
  onGesture,
  children,
}: SharedScreenSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [viewSize, setViewSize] = useState<Dimensions>({ width: 0, height: 0 });
  const touchStartRef = useRef<TouchStart>(null);

  function startStroke({ nativeEvent }: GestureResponderEvent): void {
    const { locationX: x, locationY: y, pageX, pageY, timestamp } = nativeEvent;
    touchStartRef.current = { position: { x, y }, pageX, pageY, timestamp, share };
  }

  function finishStroke({ nativeEvent }: GestureResponderEvent): void {
    const touchStart = touchStartRef.current;
    // A touch that began on another layout, or as pointing, must not become input.
    if (touchStart?.share.layoutRevision !== share.layoutRevision) return;
    if (touchStart.share.grantId !== share.grantId) return;
    const start = touchStart.position;
    const end = {
      x: start.x + nativeEvent.pageX - touchStart.pageX,
      y: start.y + nativeEvent.pageY - touchStart.pageY,
    };
    const durationMs = nativeEvent.timestamp - touchStart.timestamp;
    const gesture = recognizeGesture({ start, end, durationMs }, viewSize, share.screenSize);
    if (gesture) onGesture?.(gesture);
  }

  return (
    <View
      accessible
      role={children ? 'group' : 'img'}
      aria-label={label}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderRelease={finishStroke}
      style={styles.surface}
    >
      <View
        testID="shared-picture"
        style={[styles.picture, fitDimensions(share.screenSize, viewSize)]}
      >
        {track ? (
          <VideoView track={track} fit="contain" />
        ) : (
          <ActivityIndicator color={colors.callText} style={StyleSheet.absoluteFill} />
        )}
        {pointer && <PointerMarker key={`${pointer.x},${pointer.y}`} point={pointer} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
  picture: {
    position: 'absolute',
    borderRadius: spacing.xs / 2,
    outlineColor: colors.inputOutline,
    outlineStyle: 'solid',
    outlineWidth: 3,
    backgroundColor: colors.callPanel,
  },
}));
