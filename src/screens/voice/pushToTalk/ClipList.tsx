import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  AppText,
  HEADER_MAX_FONT_SCALE,
  listWindowProps,
  Notice,
  screenContentStyle,
} from '@/components';
import { QuotaNotice } from '@/screens/conversation/QuotaNotice';
import { AudioCaption } from '@/screens/voice/AudioCaption';
import { spacing } from '@/theme';

import { ClipCard } from './ClipCard';
import type { RecentClips } from './useRecentClips';

export function ClipList({ clips, status, retryLoading }: RecentClips): ReactNode {
  const { t } = useTranslation();
  const introduction = (
    <View style={styles.introduction}>
      <AppText role="heading" variant="heading" isCentered maxFontScale={HEADER_MAX_FONT_SCALE}>
        {t('voice.talk.emptyTitle')}
      </AppText>
      <AudioCaption variant="body" isCentered>
        {t('voice.talk.emptyMessage')}
      </AudioCaption>
    </View>
  );
  return (
    <FlatList
      {...listWindowProps}
      data={clips}
      renderItem={({ item }) => <ClipCard clip={item} />}
      ListHeaderComponent={clips[0]?.state === 'failed' ? <QuotaNotice messages={clips} /> : null}
      ListEmptyComponent={status === 'ready' ? introduction : null}
      ListFooterComponent={
        status === 'failed' ? (
          <Notice
            tone="danger"
            message={t('conversation.loadFailed')}
            maxFontScale={HEADER_MAX_FONT_SCALE}
            onPress={retryLoading}
          />
        ) : null
      }
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
