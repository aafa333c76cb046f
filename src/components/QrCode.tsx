import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createStylesHook, radii, spacing, useTheme } from '@/theme';

interface QrCodeProps {
  value: string;
  /** For screen readers only. */
  label: string;
  size?: number;
}

/** Dark on white with a quiet zone in both colour schemes, as scanners require. */
export function QrCode({ value, label, size = 176 }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode
        value={value}
        size={size}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.qrBackground,
  },
}));
