import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { Message } from '@/models/message';
import type { ReactionKind } from '@/models/reaction';
import { createStylesHook, radii, spacing } from '@/theme';

import { reactionIcons } from './reactionIcons';

interface ReactionBadgeProps {
  kind: ReactionKind;
  /** The direction of the message. Its recipient is the one who reacted. */
  direction: Message['direction'];
}

/** Overlaps the bottom edge of the bubble above it. */
export function ReactionBadge({ kind, direction }: ReactionBadgeProps): ReactNode {
  const t = useTranslateFunction();
  const styles = useStyles();
  const reaction = t(`conversation.reactions.kinds.${kind}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`conversation.reactions.badge.${direction}`, { reaction })}
      style={[styles.badge, direction === 'out' && styles.outgoing]}
    >
      <Chip icon={reactionIcons[kind]} label={reaction} color="text" backgroundColor="accentTint" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.bubble,
    borderColor: colors.background,
    backgroundColor: colors.accentTint,
  },
  outgoing: { alignSelf: 'flex-end' },
}));
