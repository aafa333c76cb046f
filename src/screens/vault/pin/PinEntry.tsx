import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PIN_LENGTH } from '@/models/vault';
import { createStylesHook, getTextStyle, spacing } from '@/theme';

import { PinDots } from './PinDots';
import { PinKeypad, type PinKeyProps } from './PinKeypad';

/** The texts scale less than others, so that the keypad stays on the screen. */
const TITLE_MAX_FONT_SCALE = 1.1;
const STATUS_MAX_FONT_SCALE = 1.25;

interface PinEntryProps {
  title: string;
  /** Shown until the next digit is entered. */
  errorMessage?: string;
  /** If set, the keypad is disabled. */
  busyMessage?: string;
  extraKey?: PinKeyProps;
  /** Called at the last digit, after which the entry is empty again. */
  onSubmit: (pin: string) => void;
}

export function PinEntry({
  title,
  errorMessage,
  busyMessage,
  extraKey,
  onSubmit,
}: PinEntryProps): ReactNode {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const isBusy = busyMessage !== undefined;
  const statusMessage = busyMessage ?? errorMessage;
  const isStatusHidden = !isBusy && digits !== '';
  useAnnouncement(title);
  useAnnouncement(isStatusHidden ? undefined : statusMessage);

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setDigits(isComplete ? '' : pin);
    if (isComplete) onSubmit(pin);
  }

  return (
    <View style={styles.entry}>
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontScale={TITLE_MAX_FONT_SCALE}
        isCentered
      >
        {title}
      </AppText>
      <PinDots digitCount={isBusy ? PIN_LENGTH : digits.length} />
      <View
        role="status"
        aria-live="polite"
        aria-hidden={isStatusHidden}
        style={[styles.status, isStatusHidden && styles.hiddenStatus]}
      >
        <AppText
          variant="bodyStrong"
          color={isBusy ? 'textMuted' : 'danger'}
          maxFontScale={STATUS_MAX_FONT_SCALE}
          isCentered
        >
          {statusMessage}
        </AppText>
      </View>
      <PinKeypad
        extraKey={extraKey}
        isDisabled={isBusy}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  entry: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  // One line is reserved, so that a message does not move the keys.
  status: {
    minHeight: getTextStyle('bodyStrong', Math.min(fontScale, STATUS_MAX_FONT_SCALE)).lineHeight,
  },
  // A longer message keeps its height, so that the keys do not move after the first digit.
  hiddenStatus: { opacity: 0 },
}));
