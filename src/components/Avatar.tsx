import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarColor, radii } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  /** Selects the colour. */
  fingerprint: string;
  /** Its first letter or digit is shown. Without one, the avatar shows a person icon. */
  label: string;
  size?: number;
}

export function Avatar({ fingerprint, label, size = 56 }: AvatarProps): ReactNode {
  const initial = /[\p{L}\p{N}]/u.exec(label)?.[0].toUpperCase();
  const fontSize = Math.round(size * 0.42);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getAvatarColor(fingerprint) },
      ]}
    >
      {initial ? (
        <AppText
          variant="heading"
          color="onAvatar"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon glyph={UserRound} color="onAvatar" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
