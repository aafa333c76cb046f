import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  /** Omitted at large text sizes, where the text and the buttons need the height. */
  icon: IconGlyph;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the content area of a `Screen` or a list that has nothing else to show. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.container}>
      {!hasLargeText && <IconBadge icon={icon} size={140} />}
      <View aria-live="polite" style={styles.group}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  group: { gap: spacing.md },
});
