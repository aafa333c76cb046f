import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useUiHost } from '@/hooks/useUiHost';
import { opacities } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPress' | 'onLongPress'
> {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled states, and haptic feedback. */
export function Touchable({
  onPress,
  onLongPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { haptics } = useUiHost().adapters;

  function addHapticFeedback(handler: () => void): () => void {
    return () => {
      haptics.playEffect('press');
      handler();
    };
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={addHapticFeedback(onPress)}
      onLongPress={onLongPress && addHapticFeedback(onLongPress)}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}
