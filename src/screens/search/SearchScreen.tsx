import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, ScreenFrame, TextBox } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MainScreenProps } from '@/navigation/routes';
import { createStylesHook, spacing } from '@/theme';

import { SearchProgress } from './SearchProgress';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 200;

export function SearchScreen({ navigation, route }: MainScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const { messages } = useAccount();
  const styles = useStyles();
  const { contactId } = route.params;
  const search = useMemo(() => messages.createSearch(contactId), [contactId, messages]);

  useEffect(() => () => search.cancelSearch(), [search]);

  return (
    <ScreenFrame>
      <Header title={t('conversation.search.title')} onBack={() => navigation.goBack()} />
      <View style={styles.toolbar}>
        <TextBox
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          aria-label={t('conversation.search.field')}
          placeholder={t('conversation.search.field')}
          onChangeText={(query) => void search.startSearch(query)}
        />
        <SearchProgress search={search} />
      </View>
      <SearchResults
        search={search}
        onSelect={({ sequence }) =>
          navigation.push('Conversation', { contactId, targetSequence: sequence })
        }
      />
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceTint,
  },
}));
