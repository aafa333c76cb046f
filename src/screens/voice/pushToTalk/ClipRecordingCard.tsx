import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Card, screenContentStyle } from '@/components';
import { CancelRecordingButton } from '@/screens/voice/recording/CancelRecordingButton';
import { RecordingMeter } from '@/screens/voice/recording/RecordingMeter';
import { useCountdown } from '@/screens/voice/recording/useCountdown';
import { spacing } from '@/theme';

/** Replaces the list of clips while one is recorded. */
export function ClipRecordingCard(): ReactNode {
  const { text, isNearLimit } = useCountdown('ptt');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <AppText
          variant="heading"
          color={isNearLimit ? 'danger' : 'text'}
          isCentered
          // A second line would push Cancel out of view on a small screen.
          maxFontScale={1}
          style={styles.countdown}
        >
          {text}
        </AppText>
        <RecordingMeter />
        <CancelRecordingButton />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, justifyContent: 'center', paddingVertical: spacing.sm },
  card: { gap: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
});
