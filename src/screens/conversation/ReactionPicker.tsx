import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { REACTION_KINDS, type ReactionKind } from '@/models/reaction';
import { createStylesHook, radii, spacing, touchTargets } from '@/theme';

import { reactionIcons } from './reactionIcons';

/** Two labels must fit side by side in a 320-point window. */
const MAX_FONT_SCALE = 1.5;

interface ReactionPickerProps {
  selectedKind: ReactionKind | null;
  /** Receives null when the selected reaction is pressed again. */
  onChange: (kind: ReactionKind | null) => void;
}

export function ReactionPicker({ selectedKind, onChange }: ReactionPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.picker}>
        {REACTION_KINDS.map((kind) => {
          const isSelected = kind === selectedKind;
          const reaction = t(`conversation.reactions.kinds.${kind}`);
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={kind}
              aria-label={isSelected ? t('conversation.reactions.remove', { reaction }) : reaction}
              onPress={() => onChange(isSelected ? null : kind)}
              style={[styles.button, isSelected && styles.selected]}
            >
              <Icon glyph={reactionIcons[kind]} color={color} size={28} />
              <AppText variant="captionStrong" color={color} maxFontScale={MAX_FONT_SCALE}>
                {reaction}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {selectedKind && (
        <AppText variant="caption" color="textMuted" isCentered maxFontScale={MAX_FONT_SCALE}>
          {t('conversation.reactions.removeHint', {
            reaction: t(`conversation.reactions.kinds.${selectedKind}`),
          })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    flexBasis: hasLargeText ? '45%' : 'auto',
    minWidth: '22%',
    minHeight: touchTargets.callControl,
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accent },
}));
