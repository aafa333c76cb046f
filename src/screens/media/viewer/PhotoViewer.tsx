import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components';

import { useZoom } from './useZoom';
import { ViewerPanel, type ViewerProps } from './ViewerPanel';
import { MAX_SCALE, MIN_SCALE } from './zoomTransform';

const BUTTON_SCALE_FACTOR = 2;

export function PhotoViewer({ message, uri, onDecodeError }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const { transform, multiplyScale, viewportProps } = useZoom(message.content);
  const { x, y, scale } = transform;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('media.photo')}
        style={styles.viewport}
        {...viewportProps}
      >
        <View
          testID="zoomed-photo"
          style={[styles.photo, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        >
          <Image
            source={{ uri }}
            resizeMode="contain"
            // By default Android decodes a local file at the size of the view, which blurs a zoom.
            resizeMethod="scale"
            accessibilityIgnoresInvertColors
            onError={({ nativeEvent }) => onDecodeError(nativeEvent.error)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <ViewerPanel message={message}>
        <ButtonRow
          buttons={[
            {
              label: t('media.viewer.zoomOut'),
              icon: ZoomOut,
              isDisabled: scale === MIN_SCALE,
              onPress: () => multiplyScale(1 / BUTTON_SCALE_FACTOR),
            },
            {
              label: t('media.viewer.zoomIn'),
              icon: ZoomIn,
              isDisabled: scale === MAX_SCALE,
              onPress: () => multiplyScale(BUTTON_SCALE_FACTOR),
            },
          ]}
        />
      </ViewerPanel>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
