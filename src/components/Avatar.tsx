import UserRound from 'lucide-react-native/icons/user-round';
import { createContext, memo, type ReactNode, useContext } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { deriveAvatarColor, radii } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** The URIs of profile photos, by fingerprint. */
export const AvatarPhotosContext = createContext<Record<string, string | undefined>>({});

interface AvatarProps {
  /** Selects the photo and the colour. */
  fingerprint: string;
  /** Its first letter or digit is shown. Without one, the avatar shows a person icon. */
  label: string;
  size?: number;
}

/** A photo covers the initial, which therefore remains if the photo cannot be decoded. */
export const Avatar = memo(function Avatar({
  fingerprint,
  label,
  size = 56,
}: AvatarProps): ReactNode {
  const photoUri = useContext(AvatarPhotosContext)[fingerprint];
  const initial = /[\p{L}\p{N}]/u.exec(label)?.[0].toUpperCase();
  const fontSize = Math.round(size * 0.42);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: deriveAvatarColor(fingerprint) },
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
      {photoUri !== undefined && (
        <Image
          testID="avatar-photo"
          source={{ uri: photoUri }}
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={styles.photo}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  // The overlap hides the antialiased edge of the circle's colour.
  photo: { position: 'absolute', inset: -1, borderRadius: radii.full },
});
