import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, EmptyState, Notice } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SearchState } from '@/services/messaging/ConversationSearch';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, spacing } from '@/theme';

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
      maxFontScale={DETAIL_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** The state of a search, above its results or in their place. */
export function SearchSummary({ status, resultCount, onRetry }: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  switch (status) {
    case 'idle':
      return (
        <View style={styles.emptyState}>
          <EmptyState
            icon={Search}
            title={t('conversation.search.idleTitle')}
            message={t('conversation.search.idleMessage')}
          />
        </View>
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
        <View style={styles.emptyState}>
          <EmptyState
            icon={SearchX}
            title={t('conversation.search.emptyTitle')}
            message={t('conversation.search.emptyMessage')}
          />
        </View>
      );
  }
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  // Near the top, so that it stays above the keyboard.
  emptyState: { paddingTop: hasLargeText ? 0 : spacing.xl },
}));
