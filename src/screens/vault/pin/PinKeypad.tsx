import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, type IconGlyph, TouchableCard } from '@/components';
import { spacing, touchTargets } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEYPAD_WIDTH = 300;
/** A lower window gets regular-sized keys, so that all of them fit without scrolling. */
const LARGE_KEYS_MIN_WINDOW_HEIGHT = 700;

export interface PinKeyProps {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconGlyph;
  isDisabled?: boolean;
  onPress: () => void;
}

function PinKey({ label, icon, ...touchableProps }: PinKeyProps): ReactNode {
  const hasLargeKeys = useWindowDimensions().height >= LARGE_KEYS_MIN_WINDOW_HEIGHT;
  const height = hasLargeKeys ? touchTargets.large : touchTargets.regular;
  return (
    <View style={styles.cell}>
      <TouchableCard aria-label={label} style={[styles.key, { height }]} {...touchableProps}>
        {icon ? <Icon glyph={icon} size={32} /> : <AppText variant="display">{label}</AppText>}
      </TouchableCard>
    </View>
  );
}

interface PinKeypadProps {
  /** The key to the left of 0. */
  extraKey?: PinKeyProps;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

/** The app's own keypad, so that no keyboard app sees the PIN. */
export function PinKeypad({ extraKey, isDisabled, onDigit, onDelete }: PinKeypadProps): ReactNode {
  const { t } = useTranslation();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <PinKey key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? <PinKey {...extraKey} isDisabled={isDisabled} /> : <View style={styles.cell} />}
        {renderDigitKey('0')}
        <PinKey
          label={t('vault.pin.deleteDigit')}
          icon={Delete}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', width: '100%', maxWidth: KEYPAD_WIDTH, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  key: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});
