import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';

interface ProfileHeadingProps {
  fingerprint: string;
  label: string;
  title: string;
  message?: string;
}

/** A large avatar above a title, at the top of a screen about one person. */
export function ProfileHeading({
  fingerprint,
  label,
  title,
  message,
}: ProfileHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar fingerprint={fingerprint} label={label} size={96} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
});
