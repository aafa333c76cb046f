import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  ErrorState,
  Header,
  type IconGlyph,
  LoadingState,
  screenContentStyle,
  ScreenFrame,
  SectionTitle,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { getContactName } from '@/locales/getContactName';
import type { AttachmentKind } from '@/models/attachment';
import { spacing } from '@/theme';

import { groupIntoRows, type SharedItem } from './groupIntoRows';

/** In screen heights. Only the mounted rows read their messages and decrypt their photos. */
const LIST_WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 6;

export interface SharedItemLayout {
  name: 'album' | 'files';
  icon: IconGlyph;
  kinds: AttachmentKind[];
  columnCount: number;
  rowGap: number;
  renderRow: (items: SharedItem[]) => ReactNode;
}

interface SharedItemScreenProps {
  contactId: string;
  layout: SharedItemLayout;
}

/** Lists the attachments of one conversation by month, newest first. */
export function SharedItemScreen({ contactId, layout }: SharedItemScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { attachments } = useAccount();
  const navigation = useMainNavigation();
  const { bottom } = useSafeAreaInsets();
  const name = getContactName(t, useContact(contactId));

  const loadRows = useCallback(async () => {
    const entries = await attachments.repository.index.listEntries(contactId);
    const items = entries.filter(({ kind }) => layout.kinds.includes(kind));
    return groupIntoRows(items, layout.columnCount);
  }, [attachments, contactId, layout]);
  const [result, reloadRows] = useAsyncResult('sharedMedia.list', loadRows);

  function renderListPlaceholder(): ReactNode {
    if (result.status === 'loading') return <LoadingState message={t('sharedMedia.loading')} />;
    if (result.status === 'failed') {
      return (
        <ErrorState title={t('sharedMedia.failed')} error={result.error} onRetry={reloadRows} />
      );
    }
    return (
      <EmptyState
        icon={layout.icon}
        title={t(`sharedMedia.${layout.name}.emptyTitle`)}
        message={t(`sharedMedia.${layout.name}.emptyMessage`, { name })}
      />
    );
  }

  return (
    <ScreenFrame>
      <Header title={t(`sharedMedia.${layout.name}.title`)} onBack={() => navigation.goBack()} />
      <FlatList
        data={result.status === 'loaded' ? result.value : []}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.isFirstOfMonth && <SectionTitle>{formatMonth(row.monthTimeMs)}</SectionTitle>}
            {layout.renderRow(row.items)}
          </View>
        )}
        ListEmptyComponent={<View style={styles.emptyList}>{renderListPlaceholder()}</View>}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={[
          screenContentStyle,
          { gap: layout.rowGap, paddingTop: spacing.sm, paddingBottom: bottom + spacing.lg },
        ]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  emptyList: { flexGrow: 1 },
});
