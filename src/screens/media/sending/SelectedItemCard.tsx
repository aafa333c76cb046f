import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button, Card, HEADER_MAX_FONT_SCALE, Row } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { insertWordBreaks } from '@/screens/media/insertWordBreaks';
import { mediaIcons } from '@/screens/media/mediaIcons';
import { DurationBadge } from '@/screens/media/DurationBadge';
import { getFrameAspectRatio } from '@/screens/media/getFrameAspectRatio';
import type { SelectedItem } from '@/services/media/prepareItem';
import { createStylesHook, radii, spacing } from '@/theme';

interface SelectedItemCardProps {
  item: SelectedItem;
  /** The only item is shown whole, without Remove. Several pictures are cropped into two columns. */
  isOnlyItem: boolean;
  isDisabled: boolean;
  onRemove: () => void;
}

export function SelectedItemCard({
  item,
  isOnlyItem,
  isDisabled,
  onRemove,
}: SelectedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  const { draft, imageUri, sizeBytes } = item;
  const name = item.name || t('media.file');
  const aspectRatio = isOnlyItem && draft.kind !== 'file' ? getFrameAspectRatio(draft) : 1;

  return (
    <View style={[styles.cell, imageUri !== undefined && !isOnlyItem && styles.halfWidth]}>
      <Card style={styles.card}>
        {imageUri === undefined ? (
          <Row
            icon={mediaIcons[draft.kind]}
            title={insertWordBreaks(name)}
            subtitle={formatSize(sizeBytes)}
          />
        ) : (
          <View style={[styles.picture, { aspectRatio }]}>
            <Image
              accessible
              accessibilityIgnoresInvertColors
              aria-label={name}
              source={{ uri: imageUri }}
              resizeMethod="resize"
              resizeMode={isOnlyItem ? 'contain' : 'cover'}
              style={StyleSheet.absoluteFill}
            />
            {draft.kind === 'video' && <DurationBadge durationMs={draft.durationMs} />}
          </View>
        )}
        {!isOnlyItem && (
          <Button
            label={t('media.send.remove')}
            aria-label={t('media.send.removeItem', { name })}
            icon={X}
            variant="tinted"
            maxFontScale={HEADER_MAX_FONT_SCALE}
            style={styles.removeButton}
            isDisabled={isDisabled}
            onPress={onRemove}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { width: '100%', padding: spacing.xs },
  halfWidth: { width: '50%' },
  card: { gap: spacing.xs, padding: spacing.xs },
  removeButton: { paddingHorizontal: 0 },
  picture: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.callBackground,
  },
}));
