import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { screenContentStyle } from '@/components';
import type { Message } from '@/models/message';
import type { ConversationSearch } from '@/services/messaging/ConversationSearch';
import { spacing } from '@/theme';

import { SearchResultCard } from './SearchResultCard';
import { SearchSummary } from './SearchSummary';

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
