import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';

import { TextBox } from '@/components';
import { touchTargets } from '@/theme';

const MAX_WINDOW_HEIGHT_FRACTION = 0.19;

interface ComposerInputProps {
  /** Also the placeholder. The default is that of a message. */
  label?: string;
  text: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** Grows with its text, up to a height that leaves messages visible above the keyboard. */
export function ComposerInput({ label, text, onChangeText, ref }: ComposerInputProps): ReactNode {
  const { t } = useTranslation();
  const fieldLabel = label ?? t('conversation.composer.field');
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [contentHeight, setContentHeight] = useState(0);
  const textHeight = text === '' ? 0 : Math.min(contentHeight, maxHeight);
  return (
    <TextBox
      ref={ref}
      multiline
      aria-label={fieldLabel}
      placeholder={fieldLabel}
      value={text}
      onChangeText={onChangeText}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={[styles.input, { minHeight: Math.max(textHeight, touchTargets.regular), maxHeight }]}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
