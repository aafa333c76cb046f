import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MainScreenProps } from '@/navigation/routes';
import { spacing, useTheme } from '@/theme';

import { AlbumTile } from './AlbumTile';
import type { SharedItem } from './groupIntoRows';
import { type SharedItemLayout, SharedItemScreen } from './SharedItemScreen';

const TILE_GAP = spacing.xs;

function renderRow(items: SharedItem[], columnCount: number): ReactNode {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <AlbumTile key={item.id} reference={item} />
      ))}
      {Array.from({ length: columnCount - items.length }, (_, index) => (
        <View key={index} style={styles.emptyCell} />
      ))}
    </View>
  );
}

function createAlbumLayout(columnCount: number): SharedItemLayout {
  return {
    name: 'album',
    icon: Images,
    kinds: ['photo', 'video'],
    columnCount,
    rowGap: TILE_GAP,
    renderRow: (items) => renderRow(items, columnCount),
  };
}

const REGULAR_LAYOUT = createAlbumLayout(3);
const LARGE_TEXT_LAYOUT = createAlbumLayout(2);

export function SharedAlbumScreen({ route }: MainScreenProps<'SharedAlbum'>): ReactNode {
  const layout = useTheme().hasLargeText ? LARGE_TEXT_LAYOUT : REGULAR_LAYOUT;
  return (
    <SharedItemScreen key={layout.columnCount} contactId={route.params.contactId} layout={layout} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  emptyCell: { flex: 1 },
});
