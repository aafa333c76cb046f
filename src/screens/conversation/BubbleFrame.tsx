import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '@/components';
import type { Message } from '@/models/message';
import { createStylesHook, radii, spacing, touchTargets, useTheme } from '@/theme';

import { getBubbleColors } from './getBubbleColors';

/** The props that the view of every kind of message receives. */
export interface BubbleProps {
  message: Message;
  onOpenActions: () => void;
}

interface BubbleFrameProps {
  message: Message;
  /** Makes the whole bubble one button. Omit it if `children` has controls of its own. */
  buttonProps?: Pick<TouchableProps, 'aria-label' | 'onPress' | 'onLongPress'>;
  /** The layout and padding inside the border. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The side, shape and colours of a message's bubble. */
export function BubbleFrame({
  message,
  buttonProps,
  style,
  children,
}: BubbleFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, border } = getBubbleColors(message);
  const isOutgoing = message.direction === 'out';

  const containerProps = {
    testID: 'message-bubble',
    style: [styles.container, isOutgoing ? styles.outgoingContainer : styles.incomingContainer],
  };
  const bubble = (
    <View
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {children}
    </View>
  );

  if (!buttonProps) return <View {...containerProps}>{bubble}</View>;
  return (
    <Touchable {...containerProps} {...buttonProps}>
      {bubble}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  container: { maxWidth: hasLargeText ? '94%' : '84%', paddingVertical: spacing.xs },
  incomingContainer: { alignSelf: 'flex-start' },
  outgoingContainer: { alignSelf: 'flex-end' },
  bubble: {
    minHeight: touchTargets.regular - 2 * spacing.xs,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  incoming: { borderBottomLeftRadius: spacing.xs },
  outgoing: { borderBottomRightRadius: spacing.xs },
}));
