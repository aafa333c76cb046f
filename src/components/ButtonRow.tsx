import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** Two short labels fit side by side in a 320-point window. */
const MAX_FONT_SCALE = 1.35;

/** Tinted buttons that share a row, and wrap if their labels are too long for it. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((props) => (
        <Button
          key={props.label}
          variant="tinted"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.button}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
