import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, TextBox } from '@/components';
import { MAX_REMOTE_TEXT_LENGTH } from '@/models/remoteInput';
import { FIXED_TEXT_MAX_FONT_SCALE } from '@/screens/call/views/callLayout';
import { createStylesHook, getTextStyle, spacing } from '@/theme';

import type { TypedText } from './useTypedText';

interface TypingBarProps {
  name: string;
  typedText: TypedText;
  onClose: () => void;
}

/** Mirrors what the helper types, with any keyboard, into the focused field of the shared phone. */
export function TypingBar({ name, typedText, onClose }: TypingBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { text, changeText, sendInput } = typedText;
  const label = t('screenShare.typingLabel', { name });
  const buttonProps = { maxFontScale: 1, style: styles.button };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      <TextBox
        autoFocus
        aria-label={label}
        placeholder={label}
        value={text}
        maxLength={MAX_REMOTE_TEXT_LENGTH}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={changeText}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Backspace' && !text)
            sendInput({ type: 'key', key: 'backspace' });
        }}
        onSubmitEditing={() => sendInput({ type: 'key', key: 'enter' })}
        style={styles.input}
      />
      <View style={styles.buttons}>
        {(['backspace', 'enter'] as const).map((key) => (
          <Button
            key={key}
            label={t(`screenShare.controls.${key}`)}
            variant="header"
            onPress={() => sendInput({ type: 'key', key })}
            {...buttonProps}
          />
        ))}
        <Button
          label={t('screenShare.controls.done')}
          variant="accent"
          onPress={onClose}
          {...buttonProps}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  bar: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.callPanel,
  },
  input: getTextStyle('input', Math.min(fontScale, FIXED_TEXT_MAX_FONT_SCALE)),
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
