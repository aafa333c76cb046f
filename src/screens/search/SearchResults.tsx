import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, EmptyState, Notice, screenContentStyle } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Message } from '@/models/message';
import type { ConversationSearch, SearchState } from '@/services/messaging/ConversationSearch';
import { spacing } from '@/theme';

import { SearchResultCard } from './SearchResultCard';

interface SearchSummaryProps {
  status: SearchState['status'];
  resultCount: number;
  onRetry: () => void;
}

function StatusLine({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="captionStrong"
      color="textMuted"
      maxFontScale={1.5}
    >
      {text}
    </AppText>
  );
}

function SearchSummary({ status, resultCount, onRetry }: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'idle':
      return (
        <EmptyState
          icon={Search}
          title={t('conversation.search.idleTitle')}
          message={t('conversation.search.idleMessage')}
        />
      );
    case 'searching':
      return <StatusLine text={t('conversation.search.searching')} />;
    case 'paused':
      return <StatusLine text={t('conversation.search.paused')} />;
    case 'failed':
      return <Notice tone="danger" message={t('conversation.search.failed')} onPress={onRetry} />;
    case 'finished':
      return resultCount > 0 ? (
        <StatusLine text={t('conversation.search.resultCount', { count: resultCount })} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('conversation.search.emptyTitle')}
          message={t('conversation.search.emptyMessage')}
        />
      );
  }
}

interface SearchResultsProps {
  search: ConversationSearch;
  onSelect: (message: Message) => void;
}

export function SearchResults({ search, onSelect }: SearchResultsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const terms = useStore(search.store, (state) => state.terms);
  const results = useStore(search.store, (state) => state.results);
  const status = useStore(search.store, (state) => state.status);
  const resumeSearch = (): void => void search.resumeSearch();
  return (
    <FlatList
      testID="search-results"
      data={results}
      renderItem={({ item }) => (
        <SearchResultCard message={item} terms={terms} onSelect={onSelect} />
      )}
      ListHeaderComponent={
        <SearchSummary status={status} resultCount={results.length} onRetry={resumeSearch} />
      }
      onEndReached={status === 'paused' ? resumeSearch : undefined}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}
