import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MainScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { AlbumTile } from './AlbumTile';
import type { SharedItem } from './groupIntoRows';
import { type SharedItemLayout, SharedItemScreen } from './SharedItemScreen';

const COLUMN_COUNT = 3;
const TILE_GAP = spacing.xs;

function renderRow(items: SharedItem[]): ReactNode {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <AlbumTile key={item.id} reference={item} />
      ))}
      {Array.from({ length: COLUMN_COUNT - items.length }, (_, index) => (
        <View key={index} style={styles.emptyCell} />
      ))}
    </View>
  );
}

const ALBUM_LAYOUT: SharedItemLayout = {
  name: 'album',
  icon: Images,
  kinds: ['photo', 'video'],
  columnCount: COLUMN_COUNT,
  rowGap: TILE_GAP,
  renderRow,
};

export function SharedAlbumScreen({ route }: MainScreenProps<'SharedAlbum'>): ReactNode {
  return <SharedItemScreen contactId={route.params.contactId} layout={ALBUM_LAYOUT} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  emptyCell: { flex: 1 },
});
