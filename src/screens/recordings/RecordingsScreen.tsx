import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, ErrorState, Header, LoadingState, Screen, ScreenFrame } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';

import { RecordingList } from './RecordingList';

/** Stands in for the page that has not loaded. */
function PageStatus({ loading }: { loading: AsyncAction<[]> }): ReactNode {
  const { t } = useTranslation();
  if (!loading.errorMessage) return <LoadingState message={t('recordings.loading')} />;
  return (
    <ErrorState title={t('recordings.loadFailed')} error={loading.error} onRetry={loading.run} />
  );
}

/** The Recordings tab. It deliberately has no share or export action. */
export function RecordingsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { recordings, hasMore } = useStore(account.recordings.store);
  const loading = useAsyncAction('recordings.load', () => account.recordings.loadNextPage());
  const isEmpty = recordings.length === 0;

  // A list that has rows requests its further pages itself.
  const loadFirstPage = useEffectEvent(loading.run);
  useEffect(() => {
    if (isEmpty && hasMore) loadFirstPage();
  }, [isEmpty, hasMore]);

  const header = <Header title={t('recordings.title')} icon={AudioLines} />;
  const pageStatus = hasMore ? <PageStatus loading={loading} /> : null;
  if (isEmpty) {
    return (
      <Screen header={header}>
        {pageStatus ?? (
          <EmptyState
            icon={AudioLines}
            title={t('recordings.empty.title')}
            message={t('recordings.empty.message')}
          />
        )}
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      {header}
      <RecordingList recordings={recordings} footer={pageStatus} onEndReached={loading.run} />
    </ScreenFrame>
  );
}
